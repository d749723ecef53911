import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openPhoneSettings } from '@/lib/links';

import { Button } from './Button';
import { Notice } from './Notice';

/** `message` says what still works without the permission. */
export function PermissionNotice({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" message={message}>
      <Button variant="link" label={t('common.openSettings')} onPress={openPhoneSettings} />
    </Notice>
  );
}
