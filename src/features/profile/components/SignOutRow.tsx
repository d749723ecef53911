import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '@/features/auth/account';
import { UnsentReportsWarning } from '@/features/report-draft/components/UnsentReportsWarning';
import { ConfirmSheet, ListRow } from '@/shared/components';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        title={t('profile.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('profile.signOutTitle')}
          message={t('profile.signOutMessage')}
          confirmLabel={t('profile.signOut')}
          onConfirm={() => void signOut()}
          onClose={() => setIsConfirming(false)}
        >
          <UnsentReportsWarning />
        </ConfirmSheet>
      )}
    </>
  );
}
