import type { ReactNode } from 'react';

import type { SiteOverview } from '@/api/generated';
import { SiteStatusChips } from '@/features/sites/components/SiteStatusChips';
import { SITE_ICONS } from '@/features/sites/siteIcons';
import { formatCapacity, joinParts } from '@/lib/format';
import { ChoiceCard, ListRow, SelectionMark } from '@/shared/components';

interface SiteOptionProps {
  site: SiteOverview;
  selected: boolean;
  onPress: () => void;
}

export function SiteOption({ site, selected, onPress }: SiteOptionProps): ReactNode {
  return (
    <ChoiceCard kind="checkbox" selected={selected} onPress={onPress}>
      <ListRow
        icon={SITE_ICONS[site.type]}
        tone={selected ? 'accent' : 'tint'}
        title={site.name}
        subtitle={joinParts(formatCapacity(site.capacityKw), site.address)}
        trailing={<SelectionMark kind="checkbox" selected={selected} />}
      />
      <SiteStatusChips site={site} />
    </ChoiceCard>
  );
}
