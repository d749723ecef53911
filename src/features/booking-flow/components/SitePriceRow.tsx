import type { ReactNode } from 'react';

import type { SiteOverview } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatCapacity, formatRupees, joinParts } from '@/lib/format';
import { ListRow, Text } from '@/shared/components';

interface SitePriceRowProps {
  site: SiteOverview;
  date: string | undefined;
  total: number;
}

export function SitePriceRow({ site, date, total }: SitePriceRowProps): ReactNode {
  return (
    <ListRow
      title={site.name}
      subtitle={joinParts(
        formatCapacity(site.capacityKw),
        date && formatDate(date, 'shortWithWeekday'),
      )}
      trailing={<Text variant="bodyStrong">{formatRupees(total)}</Text>}
    />
  );
}
