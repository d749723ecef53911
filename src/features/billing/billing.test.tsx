import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { buildPage, mockRoute } from '@test/api';
import { buildBooking } from '@test/factories/bookings';
import { fillField, pressControl, renderApp } from '@test/renderApp';

const UPI = { id: 'chamak@example', url: 'upi://pay?pa=chamak@example' };
const UNPAID = {
  total: 1298,
  amountDue: 1298,
  method: null,
  paidOn: null,
  transactionReference: null,
  upi: UPI,
};
const REPORT = {
  checklist: [],
  beforePhotos: [],
  afterPhotos: [],
  notes: 'Done.',
  issues: null,
  submittedAt: '2027-01-09T04:00:00Z',
};

function mockCompletedBooking(payment = UNPAID) {
  mockRoute(
    'GET /bookings/booking-1',
    buildBooking({ status: 'completed', canCancel: false, report: REPORT }),
  );
  mockRoute('GET /bookings/booking-1/payment', payment);
}

describe('customer', () => {
  it('opens the UPI link and leaves the booking unpaid', async () => {
    mockCompletedBooking();
    await renderApp({ path: 'bookings/booking-1' });

    await pressControl('Pay by UPI');

    expect(Linking.openURL).toHaveBeenCalledWith('upi://pay?pa=chamak@example');
    expect(screen.getByText('₹1,298 due')).toBeOnTheScreen();
  });

  it('shows how and when a booking was paid', async () => {
    mockCompletedBooking({
      ...UNPAID,
      amountDue: 0,
      method: 'cash',
      paidOn: '2027-01-09',
      upi: null,
    });

    await renderApp({ path: 'bookings/booking-1' });

    expect(await screen.findByText('Cash · 9 Jan')).toBeOnTheScreen();
  });

  it('shares the report as a PDF', async () => {
    mockCompletedBooking();
    mockRoute('GET /bookings/booking-1/report.pdf', '%PDF');
    const { adapters } = await renderApp({ path: 'bookings/booking-1' });
    await pressControl('Share as PDF');

    await pressControl('Service report');

    expect(adapters.files.shareFile).toHaveBeenCalledWith(
      '%PDF',
      'service-report-BK-7Q4M2.pdf',
      'application/pdf',
    );
  });

  it('shows the server’s message when a download is refused', async () => {
    mockCompletedBooking();
    const body = JSON.stringify({ code: 'invoice_pending', message: 'Not issued yet.' });
    mockRoute('GET /bookings/booking-1/invoice.pdf', () => [
      409,
      Buffer.from(body),
      { 'content-type': 'application/json' },
    ]);
    await renderApp({ path: 'bookings/booking-1' });
    await pressControl('Share as PDF');

    await pressControl('Tax invoice');

    expect(await screen.findByText('Not issued yet.')).toBeOnTheScreen();
  });
});

describe('provider', () => {
  it('records cash after a confirmation', async () => {
    mockCompletedBooking({ ...UNPAID, upi: null });
    const recordCash = mockRoute('POST /bookings/booking-1/payment/cash', {});
    await renderApp({ path: 'jobs/booking-1', user: { role: 'provider' } });
    await pressControl('Record cash received');

    await pressControl('Yes, I received it');

    expect(recordCash).toHaveBeenCalledTimes(1);
  });
});

describe('admin', () => {
  it('records a bank transfer from the unpaid list', async () => {
    const booking = {
      bookingId: 'booking-1',
      reference: 'BK-7Q4M2',
      siteName: 'Home rooftop',
      customerName: 'Riya Sharma',
      dueSince: '2027-01-09',
      amountDue: 1298,
    };
    mockRoute('GET /admin/unpaid-bookings', buildPage([booking]));
    const save = mockRoute('PUT /admin/bookings/booking-1/payment', {});
    await renderApp({ path: 'manage/unpaid', user: { role: 'admin' } });
    await pressControl('Record payment: BK-7Q4M2');
    await pressControl('Bank transfer', 'radio');
    await fillField('Transaction number (optional)', 'UTR123');

    await pressControl('Save');

    expect(save.mock.calls[0][0].body).toEqual({
      method: 'bank_transfer',
      paidOn: '2027-01-10',
      transactionReference: 'UTR123',
    });
  });

  it('exports the register of the selected period', async () => {
    const download = mockRoute('GET /admin/invoices.csv', 'csv');
    await renderApp({ path: 'manage', user: { role: 'admin' } });
    await pressControl(/Invoice register/);
    await pressControl('Last month', 'radio');

    await pressControl('Share CSV');

    expect(download.mock.calls[0][0].query).toEqual({ from: '2026-12-01', to: '2026-12-31' });
  });
});
