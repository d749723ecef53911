import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { useIsOnline } from '@/lib/connectivity';
import { useShareFile } from '@/lib/downloads';
import { Button, ErrorNotice, IconButton, OfflineHint, Sheet } from '@/shared/components';

import { describeInvoicePdf, describeReportPdf } from '../documents';

export function ShareDocumentsButton({ booking }: { booking: BookingDetail }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const shareReport = useShareFile();
  const shareInvoice = useShareFile();
  return (
    <>
      <IconButton
        variant="square"
        icon="share-outline"
        label={t('billing.share.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('billing.share.title')}
          subtitle={booking.reference}
          onClose={() => setIsOpen(false)}
        >
          <ErrorNotice error={shareReport.error ?? shareInvoice.error} />
          <Button
            disabled={!isOnline}
            variant="secondary"
            icon="document-text-outline"
            label={t('billing.share.report')}
            loading={shareReport.isPending}
            onPress={() => shareReport.mutate(describeReportPdf(booking.id, booking.reference))}
          />
          <Button
            disabled={!isOnline}
            variant="secondary"
            icon="receipt-outline"
            label={t('billing.invoice.heading')}
            loading={shareInvoice.isPending}
            onPress={() => shareInvoice.mutate(describeInvoicePdf(booking.id, booking.reference))}
          />
          <OfflineHint />
        </Sheet>
      )}
    </>
  );
}
