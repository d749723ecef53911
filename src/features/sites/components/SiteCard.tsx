import type { ReactNode } from 'react';

import type { SiteOverview } from '@/api/generated';
import { formatCapacity, joinParts } from '@/lib/format';
import { colors } from '@/lib/theme';
import { Card, Divider, Icon, ListRow } from '@/shared/components';

import { SITE_ICONS } from '../siteIcons';
import { SiteStatusChips } from './SiteStatusChips';

export function SiteCard({
  site,
  onPress,
}: {
  site: SiteOverview;
  onPress: () => void;
}): ReactNode {
  return (
    <Card onPress={onPress}>
      <ListRow
        icon={SITE_ICONS[site.type]}
        title={site.name}
        subtitle={joinParts(formatCapacity(site.capacityKw), site.address)}
        trailing={<Icon name="chevron-forward" size={18} color={colors.textMuted} />}
      />
      <Divider />
      <SiteStatusChips site={site} />
    </Card>
  );
}
