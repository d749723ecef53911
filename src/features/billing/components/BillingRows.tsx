import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { exportInvoiceRegister } from '@/api/generated';
import { CsvExportSheet, ListRow } from '@/shared/components';

/** The billing entries of the admin's Manage tab. */
export function BillingRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExporting, setIsExporting] = useState(false);
  const register = { title: t('billing.register.title'), subtitle: t('billing.register.hint') };
  return (
    <>
      <ListRow
        icon="wallet-outline"
        title={t('billing.unpaid.title')}
        subtitle={t('billing.unpaid.hint')}
        onPress={() => navigation.navigate('UnpaidBookings')}
      />
      <ListRow icon="receipt-outline" {...register} onPress={() => setIsExporting(true)} />
      {isExporting && (
        <CsvExportSheet
          {...register}
          fileName="invoice-register"
          createDownload={(query) => (options) => exportInvoiceRegister({ ...options, query })}
          onClose={() => setIsExporting(false)}
        />
      )}
    </>
  );
}
