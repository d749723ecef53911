import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SiteOverview } from '@/api/generated';
import { sizes, spacing } from '@/lib/theme';
import { Column } from '@/shared/components';

interface SiteListProps {
  sites: SiteOverview[];
  header?: ReactNode;
  renderSite: (site: SiteOverview) => ReactElement;
}

/** A virtualised list of sites that are already loaded. */
export function SiteList({ sites, header, renderSite }: SiteListProps): ReactNode {
  return (
    <FlashList
      tabIndex={0}
      data={sites}
      keyExtractor={(site) => site.id}
      renderItem={({ item }) => <View style={styles.row}>{renderSite(item)}</View>}
      ListHeaderComponent={header ? <Column style={styles.row}>{header}</Column> : null}
      // By default FlashList holds its rows still, so a growing header would scroll out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingTop: spacing.xs },
  row: { paddingBottom: spacing.md },
});
