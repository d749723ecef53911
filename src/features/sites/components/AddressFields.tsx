import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, FormSelectField, FormTextField } from '@/shared/components';
import { useStateOptions } from '@/shared/hooks/useStateOptions';

import { usePincodeState } from '../hooks/usePincodeState';
import type { SiteForm } from '../siteSchema';
import { GpsPointField } from './GpsPointField';

export function AddressFields({ form }: { form: SiteForm }): ReactNode {
  const { t } = useTranslation();
  usePincodeState(form);
  const stateOptions = useStateOptions();
  return (
    <Card>
      <FormTextField
        multiline
        control={form.control}
        name="address"
        label={t('sites.fields.address')}
        placeholder={t('sites.editor.addressPlaceholder')}
        autoComplete="street-address"
      />
      <FormTextField
        control={form.control}
        name="pincode"
        label={t('sites.fields.pincode')}
        autoComplete="postal-code"
        inputMode="numeric"
      />
      <FormSelectField
        control={form.control}
        name="state"
        label={t('sites.fields.state')}
        hint={t('sites.editor.stateHint')}
        options={stateOptions}
      />
      <Divider />
      <GpsPointField form={form} />
    </Card>
  );
}
