import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvoiceParty, InvoiceResponse } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { useShareFile } from '@/lib/downloads';
import { formatPaise, joinParts } from '@/lib/format';
import type { ScreenProps } from '@/navigation/routes';
import {
  BackHeader,
  Button,
  Card,
  Column,
  Divider,
  ErrorNotice,
  Notice,
  Overline,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonBlock,
  Text,
  ValueRow,
} from '@/shared/components';

import { describeInvoicePdf } from '../documents';
import { useInvoice } from '../hooks/useInvoice';

function PartyDetails({ label, party }: { label: string; party: InvoiceParty }): ReactNode {
  return (
    <Column gap="none">
      <Overline label={label} />
      <Text variant="bodyStrong">{party.name}</Text>
      <Text variant="detail" color="textMuted">
        {party.address}
      </Text>
      {party.gstin ? (
        <Text selectable variant="detail" color="textMuted">
          {`GSTIN ${party.gstin}`}
        </Text>
      ) : null}
    </Column>
  );
}

function AmountsCard({ invoice }: { invoice: InvoiceResponse }): ReactNode {
  const { t } = useTranslation();
  const state = t(`states.${invoice.placeOfSupply}`);
  return (
    <Card>
      <Column gap="none">
        <Text variant="bodyStrong">{invoice.description}</Text>
        <Text variant="detail" color="textMuted">
          {t('billing.invoice.details', { sac: invoice.sac, state })}
        </Text>
      </Column>
      <Divider />
      <ValueRow label={t('billing.invoice.taxable')} value={formatPaise(invoice.taxablePaise)} />
      {invoice.taxLines.map(({ head, ratePercent, paise }) => (
        <ValueRow key={head} label={`${head} ${ratePercent}%`} value={formatPaise(paise)} />
      ))}
      {invoice.status === 'pending' && (
        <ValueRow label={t('billing.invoice.gst')} value={formatPaise(invoice.gst * 100)} />
      )}
      <Divider />
      <ValueRow
        emphasized
        label={t('billing.invoice.total')}
        value={formatPaise(invoice.total * 100)}
      />
    </Card>
  );
}

function InvoiceDetails({ invoice }: { invoice: InvoiceResponse }): ReactNode {
  const { t } = useTranslation();
  const { number, issuedOn, supplier, recipient } = invoice;
  return (
    <>
      {number && issuedOn ? (
        <Card dark>
          <Column gap="none">
            <Overline dark label={t('billing.invoice.heading')} />
            <Text selectable variant="heading" color="white">
              {number}
            </Text>
            <Text variant="detail" color="textMutedOnDark">
              {joinParts(formatDate(issuedOn, 'withYear'), invoice.reference)}
            </Text>
          </Column>
        </Card>
      ) : (
        <Notice tone="info" message={t('billing.invoice.pending')} />
      )}
      <AmountsCard invoice={invoice} />
      {(recipient ?? supplier) && (
        <Card>
          {recipient && <PartyDetails label={t('billing.invoice.recipient')} party={recipient} />}
          {recipient && supplier && <Divider />}
          {supplier && <PartyDetails label={t('billing.invoice.supplier')} party={supplier} />}
        </Card>
      )}
    </>
  );
}

function InvoiceSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={102} />
      <Card>
        <SkeletonBlock width="55%" height={20} />
        <Divider />
        <SkeletonBlock height={16} />
        <SkeletonBlock height={16} />
        <SkeletonBlock height={16} />
        <Divider />
        <SkeletonBlock height={28} />
      </Card>
    </Skeleton>
  );
}

export function InvoiceScreen({ route }: ScreenProps<'Invoice'>): ReactNode {
  const { t } = useTranslation();
  const query = useInvoice(route.params.bookingId);
  const share = useShareFile();
  const invoice = query.data;
  const footer = invoice?.status === 'issued' && (
    <>
      <ErrorNotice error={share.error} />
      <Button
        requiresConnection
        icon="share-outline"
        label={t('billing.invoice.share')}
        loading={share.isPending}
        onPress={() => share.mutate(describeInvoicePdf(invoice.bookingId, invoice.reference))}
      />
    </>
  );
  return (
    <Screen
      header={<BackHeader title={t('billing.invoice.title')} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<InvoiceSkeleton />}>
        {(data) => <InvoiceDetails invoice={data} />}
      </QueryContent>
    </Screen>
  );
}
