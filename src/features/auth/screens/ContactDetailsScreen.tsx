import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createSubmitHandler } from '@/lib/forms';
import { BackHeader, Button, Card, ErrorNotice, Screen, StepHeading } from '@/shared/components';

import { signOut, updateAccount } from '../account';
import { ContactFields } from '../components/ContactFields';
import { useContactForm } from '../hooks/useContactForm';
import type { AuthScreenProps } from '../routes';

export function ContactDetailsScreen({ route }: AuthScreenProps<'ContactDetails'>): ReactNode {
  const { t } = useTranslation();
  const form = useContactForm();
  const { errors, isSubmitting } = form.formState;
  // An admin has no role to choose, so this is their only step.
  const role = route.params?.role;
  const stepCount = role ? 2 : 1;
  const submit = createSubmitHandler(form, (values) => updateAccount({ ...values, role }));

  return (
    <Screen
      header={
        <BackHeader title={t('auth.welcome')} onBack={role ? undefined : () => void signOut()} />
      }
      footer={
        <>
          <ErrorNotice error={errors.root?.message} />
          <Button
            requiresConnection
            label={t('auth.contact.finish')}
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <StepHeading
        step={stepCount}
        stepCount={stepCount}
        title={t('auth.contact.title')}
        subtitle={t('auth.contact.subtitle')}
      />
      <Card>
        <ContactFields form={form} />
      </Card>
    </Screen>
  );
}
