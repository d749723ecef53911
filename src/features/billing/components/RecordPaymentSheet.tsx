import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentMethod, type PaymentResponse } from '@/api/generated';
import { getAdapters } from '@/lib/adapters';
import { addDays, formatRelativeDate, getToday } from '@/lib/dates';
import { showToast } from '@/lib/toast';
import {
  Button,
  ChipGroup,
  ErrorNotice,
  Field,
  ListRow,
  Sheet,
  TextField,
} from '@/shared/components';

import { useSavePayment } from '../hooks/usePayment';

const MAX_BACKDATING_DAYS = 365;
const MAX_REFERENCE_LENGTH = 120;

interface RecordPaymentSheetProps {
  bookingId: string;
  subtitle: string;
  /** The stored payment, which a paid booking's sheet corrects. */
  payment?: PaymentResponse;
  onClose: () => void;
}

export function RecordPaymentSheet({
  bookingId,
  subtitle,
  payment,
  onClose,
}: RecordPaymentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = getAdapters();
  const [method, setMethod] = useState<PaymentMethod>(payment?.method ?? 'upi');
  const [paidOn, setPaidOn] = useState(payment?.paidOn ?? getToday());
  const [transactionReference, setTransactionReference] = useState(
    payment?.transactionReference ?? '',
  );
  const [isPickingDate, setIsPickingDate] = useState(false);
  const save = useSavePayment(bookingId, () => {
    showToast(t('common.saved'));
    onClose();
  });

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button
        requiresConnection
        label={t('common.save')}
        loading={save.isPending}
        onPress={() => save.mutate({ method, paidOn, transactionReference })}
      />
      {payment?.method && (
        <Button
          requiresConnection
          variant="dangerLink"
          label={t('billing.payment.markUnpaid')}
          disabled={save.isPending}
          onPress={() => save.mutate(null)}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={t('billing.payment.record')}
      subtitle={subtitle}
      onClose={onClose}
      footer={footer}
    >
      <Field label={t('billing.payment.method')}>
        <ChipGroup
          label={t('billing.payment.method')}
          options={Object.values(PaymentMethod).map((value) => ({
            value,
            label: t(`billing.methods.${value}`),
          }))}
          value={method}
          onChange={setMethod}
        />
      </Field>
      <ListRow
        icon="calendar-outline"
        title={t('billing.payment.paidOn')}
        subtitle={formatRelativeDate(paidOn)}
        onPress={() => setIsPickingDate(true)}
      />
      <TextField
        label={t('common.optional', { label: t('billing.payment.reference') })}
        value={transactionReference}
        onChangeText={setTransactionReference}
        maxLength={MAX_REFERENCE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {isPickingDate && (
        <DatePicker
          date={paidOn}
          minDate={addDays(getToday(), -MAX_BACKDATING_DAYS)}
          maxDate={getToday()}
          onSelect={(date) => {
            setPaidOn(date);
            setIsPickingDate(false);
          }}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Sheet>
  );
}
