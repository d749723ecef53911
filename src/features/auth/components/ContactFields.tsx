import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/shared/components';

import type { ContactValues } from '../contactSchema';

export function ContactFields({ form }: { form: UseFormReturn<ContactValues> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('auth.phone')}
        prefix="+91"
        autoComplete="tel"
        inputMode="tel"
      />
    </>
  );
}
