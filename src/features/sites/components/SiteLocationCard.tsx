import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SiteResponse } from '@/api/generated';
import { getAdapters } from '@/lib/adapters';
import { openInMaps } from '@/lib/links';
import { radii } from '@/lib/theme';
import { Card, IconButton, ListRow } from '@/shared/components';

export function SiteLocationCard({ site }: { site: SiteResponse }): ReactNode {
  const { t } = useTranslation();
  const { SiteMap } = getAdapters();
  const { lat, lng } = site;
  return (
    <Card>
      {SiteMap && lat !== null && lng !== null && (
        <View style={styles.map}>
          <SiteMap point={{ lat, lng }} />
        </View>
      )}
      <ListRow
        icon="location-outline"
        title={site.address}
        subtitle={`${t(`states.${site.state}`)} ${site.pincode}`}
        trailing={
          <IconButton
            icon="navigate-outline"
            label={t('sites.detail.openInMaps')}
            onPress={() => openInMaps(site)}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 140, borderRadius: radii.button, overflow: 'hidden' },
});
