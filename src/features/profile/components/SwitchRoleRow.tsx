import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateAccount } from '@/features/auth/account';
import type { SelectableRole } from '@/features/auth/routes';
import { useSession } from '@/lib/SessionContext';
import { showToast } from '@/lib/toast';
import { ConfirmSheet, ListRow } from '@/shared/components';

function SwitchRoleSheet({
  role,
  onClose,
}: {
  role: SelectableRole;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const mutation = useMutation({
    mutationFn: () => updateAccount({ role }),
    onSuccess: () => showToast(t(`profile.switchRole.${role}.done`)),
  });
  return (
    <ConfirmSheet
      title={t(`profile.switchRole.${role}.title`)}
      message={t(`profile.switchRole.${role}.message`)}
      confirmLabel={t('profile.switchRole.confirm')}
      mutation={mutation}
      onConfirm={mutation.mutate}
      onClose={onClose}
    />
  );
}

export function SwitchRoleRow(): ReactNode {
  const { t } = useTranslation();
  const { role } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  if (role === 'admin') return null;
  const otherRole = role === 'customer' ? 'provider' : 'customer';
  return (
    <>
      <ListRow
        icon="swap-horizontal-outline"
        title={t(`profile.switchRole.${otherRole}.title`)}
        subtitle={t(`profile.switchRole.${otherRole}.hint`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <SwitchRoleSheet role={otherRole} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
