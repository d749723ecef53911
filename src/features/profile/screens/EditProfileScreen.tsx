import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateAccount } from '@/features/auth/account';
import { ContactFields } from '@/features/auth/components/ContactFields';
import { useContactForm } from '@/features/auth/hooks/useContactForm';
import { createSubmitHandler } from '@/lib/forms';
import { showToast } from '@/lib/toast';
import type { ScreenProps } from '@/navigation/routes';
import { BackHeader, Button, Card, ErrorNotice, FormTextField, Screen } from '@/shared/components';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const form = useContactForm();
  const { errors, isDirty, isSubmitting } = form.formState;
  const discardGuard = useDiscardGuard(isDirty);
  const submit = createSubmitHandler(form, async (values) => {
    await updateAccount(values);
    showToast(t('common.saved'));
    discardGuard.allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      header={<BackHeader title={t('profile.editTitle')} />}
      footer={
        <>
          <ErrorNotice error={errors.root?.message} />
          <Button
            requiresConnection
            label={t('common.save')}
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <Card>
        <ContactFields control={form.control} />
        <FormTextField
          control={form.control}
          name="orgName"
          label={t('common.optional', { label: t('profile.orgName') })}
          autoComplete="organization"
          autoCapitalize="words"
        />
      </Card>
      {discardGuard.sheet}
    </Screen>
  );
}
