import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/lib/theme';
import { IconButton, Text } from '@/shared/components';

import { useUnreadCount } from '../hooks/useInbox';

const MAX_SHOWN_COUNT = 99;

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  const countText = unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(unreadCount);
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount ? t('notifications.bellUnread', { countText }) : t('notifications.title')}
      onPress={() => navigation.navigate('Notifications')}
      badge={
        unreadCount > 0 && (
          <View style={styles.badge}>
            <Text variant="caption" color="white" maxFontSizeMultiplier={1} numberOfLines={1}>
              {countText}
            </Text>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    alignItems: 'center',
    marginTop: -2,
    marginRight: -2,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.error,
  },
});
