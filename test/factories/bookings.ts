export function buildBookingItem(fields = {}) {
  return {
    id: 'booking-1',
    reference: 'BK-7Q4M2',
    siteId: 'site-1',
    siteName: 'Home rooftop',
    serviceId: 'service-1',
    serviceName: 'Panel cleaning',
    serviceKind: 'cleaning',
    capacityKw: 5.5,
    date: '2027-01-14',
    slot: 'morning',
    status: 'requested',
    subtotal: 1100,
    gst: 198,
    total: 1298,
    canCancel: true,
    pincode: '560001',
    providerId: null,
    providerName: null,
    providerVerified: false,
    ...fields,
  };
}

export function buildBooking(fields = {}) {
  return buildBookingItem({
    customerId: 'user-1',
    customerName: 'Riya Sharma',
    customerPhone: '9876543210',
    providerPhone: null,
    siteAccess: {
      address: '12 Lake Road, Bengaluru',
      lat: null,
      lng: null,
      contactName: 'Riya Sharma',
      contactPhone: '9876543210',
      accessNotes: null,
    },
    siteDeleted: false,
    panelCount: 10,
    basePrice: 500,
    perKwPrice: 100,
    billedKw: 6,
    inclusions: ['Soft-water wash of every panel'],
    scope: 'Covers panel glass and frames.',
    scopeAccepted: true,
    checklistItems: ['System switched off', 'Cables secure'],
    changeDeadline: '2027-01-12',
    cancelReason: null,
    createdAt: '2027-01-10T04:00:00Z',
    events: [
      { type: 'requested', actorRole: 'customer', reason: null, createdAt: '2027-01-10T04:00:00Z' },
    ],
    report: null,
    rating: null,
    ...fields,
  });
}

export function buildQuote(fields = {}, serviceFields = {}) {
  const service = {
    id: 'service-1',
    name: 'Panel cleaning',
    kind: 'cleaning',
    basePrice: 500,
    perKwPrice: 100,
    inclusions: ['Soft-water wash of every panel'],
    scope: 'Covers panel glass and frames.',
    ...serviceFields,
  };
  return {
    serviceId: service.id,
    service,
    basePrice: 500,
    perKwPrice: 100,
    billedKw: 6,
    subtotal: 1100,
    gst: 198,
    total: 1298,
    ...fields,
  };
}

export const BOOKABLE_DATES = [
  { date: '2027-01-11', changeDeadline: null },
  { date: '2027-01-12', changeDeadline: '2027-01-10' },
  { date: '2027-01-13', changeDeadline: '2027-01-11' },
  { date: '2027-01-14', changeDeadline: '2027-01-12' },
];
