import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateAccount } from '@/features/auth/account';
import { ContactFields } from '@/features/auth/components/ContactFields';
import { useContactForm } from '@/features/auth/hooks/useContactForm';
import { Card, FormScreen, FormTextField } from '@/shared/components';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useContactForm();
  return (
    <FormScreen title={t('profile.editTitle')} form={form} onSave={updateAccount}>
      <Card>
        <ContactFields form={form} />
        <FormTextField
          control={form.control}
          name="orgName"
          label={t('common.optional', { label: t('profile.orgName') })}
          autoComplete="organization"
          autoCapitalize="words"
        />
      </Card>
    </FormScreen>
  );
}
