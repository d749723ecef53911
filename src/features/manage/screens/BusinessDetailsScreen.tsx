import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BusinessDetails } from '@/api/generated';
import {
  Card,
  FormScreen,
  FormSelectField,
  FormSkeleton,
  FormTextField,
  ScreenFallback,
  SectionHeader,
} from '@/shared/components';
import { useStateOptions } from '@/shared/hooks/useStateOptions';

import { businessSchema, type BusinessValues } from '../businessSchema';
import { useBusiness, useSaveBusiness } from '../hooks/useBusiness';

const EMPTY_VALUES = {
  legalName: '',
  address: '',
  gstin: '',
  signatory: '',
  phone: '',
  email: '',
  accountsEmail: '',
  upiId: '',
};
const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

function BusinessForm({ business }: { business: BusinessDetails | null }): ReactNode {
  const { t } = useTranslation();
  const storedValues = business ? { ...business, upiId: business.upiId ?? '' } : undefined;
  const form = useForm<BusinessValues>({
    resolver: standardSchemaResolver(businessSchema),
    defaultValues: storedValues ?? EMPTY_VALUES,
    // `business` can be a cached copy, so a refetch updates the fields that are not edited.
    values: storedValues,
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const { mutateAsync: saveBusiness } = useSaveBusiness();
  const stateOptions = useStateOptions();

  return (
    <FormScreen title={t('manage.business.title')} form={form} onSave={saveBusiness}>
      <SectionHeader title={t('manage.business.invoiceSection')} />
      <Card>
        <FormTextField
          control={control}
          name="legalName"
          label={t('manage.business.legalName')}
          autoComplete="organization"
          autoCapitalize="words"
        />
        <FormTextField
          multiline
          control={control}
          name="address"
          label={t('manage.business.address')}
          autoComplete="street-address"
        />
        <FormSelectField
          control={control}
          name="state"
          label={t('manage.business.state')}
          hint={t('manage.business.stateHint')}
          options={stateOptions}
        />
        <FormTextField
          control={control}
          name="gstin"
          label={t('manage.business.gstin')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="signatory"
          label={t('manage.business.signatory')}
          autoComplete="name"
          autoCapitalize="words"
        />
      </Card>
      <SectionHeader title={t('manage.business.contactSection')} />
      <Card>
        <FormTextField
          control={control}
          name="phone"
          label={t('manage.business.phone')}
          hint={t('manage.business.phoneHint')}
          inputMode="tel"
        />
        <FormTextField
          control={control}
          name="email"
          label={t('manage.business.email')}
          {...EMAIL_INPUT_PROPS}
        />
      </Card>
      <SectionHeader title={t('manage.business.paymentSection')} />
      <Card>
        <FormTextField
          control={control}
          name="accountsEmail"
          label={t('manage.business.accountsEmail')}
          hint={t('manage.business.accountsEmailHint')}
          {...EMAIL_INPUT_PROPS}
        />
        <FormTextField
          control={control}
          name="upiId"
          label={t('common.optional', { label: t('manage.business.upiId') })}
          hint={t('manage.business.upiHint')}
          {...EMAIL_INPUT_PROPS}
        />
      </Card>
    </FormScreen>
  );
}

export function BusinessDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBusiness();
  if (query.data) return <BusinessForm business={query.data.business} />;
  return (
    <ScreenFallback
      title={t('manage.business.title')}
      query={query}
      skeleton={<FormSkeleton fieldCounts={[5, 2]} />}
    />
  );
}
