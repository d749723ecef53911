import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/lib/SessionContext';
import { Button, Card, ListRow, PermissionNotice } from '@/shared/components';

import { requestPermission, useNotificationPermission } from '../permission';

/** Explains the permission before the phone asks for it. Renders nothing once it is decided. */
export function PermissionPrompt(): ReactNode {
  const { t } = useTranslation();
  const { role } = useSession();
  if (useNotificationPermission() !== 'undetermined') return null;
  return (
    <Card>
      <ListRow
        icon="notifications-outline"
        title={t('notifications.prompt.title')}
        subtitle={t(`notifications.prompt.${role}`)}
      />
      <Button
        compact
        variant="secondary"
        label={t('notifications.prompt.allow')}
        onPress={() => void requestPermission()}
      />
    </Card>
  );
}

/** The prompt, or after a refusal what still works and the way to the phone's settings. */
export function PermissionStatus(): ReactNode {
  const { t } = useTranslation();
  const { role } = useSession();
  if (useNotificationPermission() !== 'denied') return <PermissionPrompt />;
  const messageKey = role === 'customer' ? 'deniedForCustomer' : 'denied';
  return <PermissionNotice message={t(`notifications.permission.${messageKey}`)} />;
}
