import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentResponse, Role } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatRupees, joinParts } from '@/lib/format';
import { openExternalUrl } from '@/lib/links';
import { useSession } from '@/lib/SessionContext';
import { showToast } from '@/lib/toast';
import {
  Button,
  Card,
  ConfirmSheet,
  ListRow,
  RefreshFailure,
  SkeletonCards,
  Text,
} from '@/shared/components';

import { RecordPaymentSheet } from './RecordPaymentSheet';
import { usePayment, useRecordCash } from '../hooks/usePayment';

interface ActionProps {
  bookingId: string;
  payment: PaymentResponse;
}

function CustomerAction({ payment: { upi } }: ActionProps): ReactNode {
  const { t } = useTranslation();
  if (!upi) return null;
  return (
    <>
      <Text selectable color="textSecondary">
        {t('billing.payment.upiId', { id: upi.id })}
      </Text>
      <Button
        compact
        variant="secondary"
        icon="phone-portrait-outline"
        label={t('billing.payment.payByUpi')}
        onPress={() => openExternalUrl(upi.url)}
      />
      <Text variant="detail" color="textMuted">
        {t('billing.payment.upiNote')}
      </Text>
    </>
  );
}

function ProviderAction({ bookingId, payment }: ActionProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const recordCash = useRecordCash(bookingId, () => {
    showToast(t('billing.payment.recorded'));
    setIsOpen(false);
  });
  return (
    <>
      {payment.amountDue > 0 && (
        <Button
          compact
          requiresConnection
          variant="secondary"
          icon="cash-outline"
          label={t('billing.payment.recordCash')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <ConfirmSheet
          title={t('billing.payment.cashTitle', { amount: formatRupees(payment.total) })}
          message={t('billing.payment.cashMessage')}
          confirmLabel={t('billing.payment.cashConfirm')}
          mutation={recordCash}
          onConfirm={recordCash.mutate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function AdminAction(props: ActionProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { method, total } = props.payment;
  return (
    <>
      <Button
        compact
        requiresConnection
        variant="secondary"
        label={t(method ? 'billing.payment.correct' : 'billing.payment.record')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RecordPaymentSheet
          {...props}
          subtitle={formatRupees(total)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const ROLE_ACTIONS: Record<Role, ComponentType<ActionProps>> = {
  customer: CustomerAction,
  provider: ProviderAction,
  admin: AdminAction,
};

/** The payment state of a completed booking, with the action of the signed-in role. */
export function PaymentCard({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useSession();
  const query = usePayment(bookingId);
  const payment = query.data;
  if (!payment) {
    return query.isLoading ? <SkeletonCards count={1} /> : <RefreshFailure query={query} />;
  }

  const { method, paidOn } = payment;
  const amount = formatRupees(payment.total);
  const RoleAction = ROLE_ACTIONS[role];
  return (
    <Card>
      <ListRow
        icon="receipt-outline"
        tone={method ? 'success' : 'warning'}
        title={t(method ? 'billing.payment.paid' : 'billing.payment.due', { amount })}
        subtitle={
          method && paidOn
            ? joinParts(
                t(`billing.methods.${method}`),
                formatDate(paidOn, 'short'),
                payment.transactionReference,
              )
            : t('billing.payment.notReceived')
        }
        trailing={
          role !== 'provider' && (
            <Button
              variant="link"
              label={t('billing.invoice.title')}
              onPress={() => navigation.navigate('Invoice', { bookingId })}
            />
          )
        }
      />
      <RoleAction bookingId={bookingId} payment={payment} />
    </Card>
  );
}
