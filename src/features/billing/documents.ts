import { downloadInvoice, downloadReport } from '@/api/generated';
import type { SharedFile } from '@/lib/downloads';

const PDF_MIME_TYPE = 'application/pdf';

export function describeInvoicePdf(bookingId: string, reference: string): SharedFile {
  return {
    name: `invoice-${reference}.pdf`,
    mimeType: PDF_MIME_TYPE,
    download: (options) => downloadInvoice({ ...options, path: { booking_id: bookingId } }),
  };
}

export function describeReportPdf(bookingId: string, reference: string): SharedFile {
  return {
    name: `service-report-${reference}.pdf`,
    mimeType: PDF_MIME_TYPE,
    download: (options) => downloadReport({ ...options, path: { booking_id: bookingId } }),
  };
}
