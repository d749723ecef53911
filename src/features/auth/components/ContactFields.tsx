import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/shared/components';

import type { ContactValues } from '../contactSchema';

export function ContactFields({ control }: { control: Control<ContactValues> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('auth.phone')}
        prefix="+91"
        autoComplete="tel"
        inputMode="tel"
      />
    </>
  );
}
