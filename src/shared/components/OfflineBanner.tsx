import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/lib/connectivity';
import { formatTimestamp } from '@/lib/dates';
import { queryClient } from '@/lib/queryCache';
import { colors, radii, spacing } from '@/lib/theme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

function getLastUpdateTime(): number {
  const queries = queryClient.getQueryCache().getAll();
  return Math.max(0, ...queries.map((query) => query.state.dataUpdatedAt));
}

export function OfflineBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  const updateTime = getLastUpdateTime();
  const defaultMessage = updateTime
    ? t('common.offline.bannerWithTime', { time: formatTimestamp(updateTime) })
    : t('common.offline.banner');
  return (
    <Row role="status" aria-live="polite" gap="sm" style={styles.banner}>
      <Icon name="cloud-offline-outline" color={colors.white} />
      <Text variant="detailStrong" color="white" fill>
        {message ?? defaultMessage}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.button, backgroundColor: colors.cardDark },
});
