import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openPhoneSettings } from '@/lib/links';
import { useSession } from '@/lib/SessionContext';
import { ListRow } from '@/shared/components';

import { requestPermission, useNotificationPermission } from '../permission';

/** Profile's rows for the reminder settings and the notification permission. */
export function NotificationRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, role } = useSession();
  const permission = useNotificationPermission() ?? 'undetermined';
  return (
    <>
      {role === 'customer' && (
        <ListRow
          icon="alarm-outline"
          title={t('notifications.reminders.title')}
          subtitle={t(`notifications.reminders.${user.remindersEnabled ? 'on' : 'off'}`)}
          onPress={() => navigation.navigate('ReminderSettings')}
        />
      )}
      <ListRow
        icon={permission === 'denied' ? 'notifications-off-outline' : 'notifications-outline'}
        title={t('notifications.permission.title')}
        subtitle={t(`notifications.permission.states.${permission}`)}
        onPress={permission === 'undetermined' ? requestPermission : openPhoneSettings}
      />
    </>
  );
}
