import { buildBooking, buildBookingItem } from './bookings';

export function buildQueueItem(fields = {}) {
  return buildBookingItem({
    customerName: 'Riya Sharma',
    hasCoverage: true,
    escalations: [],
    ...fields,
  });
}

export function buildAdminBooking(fields = {}) {
  return buildBooking({
    status: 'assigned',
    providerId: 'provider-1',
    providerName: 'Sunline Services',
    providerPhone: '9845012345',
    providerVerified: true,
    providerContactName: 'Suresh Kumar',
    providerOpenedAt: null,
    customerOrgName: null,
    hasCoverage: true,
    escalations: [],
    history: [],
    ...fields,
  });
}

export function buildCandidate(fields = {}) {
  return {
    userId: 'provider-1',
    businessName: 'Sunline Services',
    experienceYears: 6,
    averageRating: 4.8,
    coveredBookingCount: 1,
    slotJobCount: 0,
    siteVisitCount: 0,
    hasDeclined: false,
    ...fields,
  };
}

export function buildProviderDetail(fields = {}) {
  return {
    userId: 'provider-1',
    businessName: 'Sunline Services',
    contactName: 'Suresh Kumar',
    phone: '9845012345',
    email: 'suresh@example.com',
    pincodes: ['560001'],
    experienceYears: 6,
    idDocumentId: 'upload-1',
    status: 'pending',
    reviewNote: null,
    submittedAt: '2027-01-09T04:30:00Z',
    pendingBusinessName: null,
    pendingIdDocumentId: null,
    completedJobCount: 0,
    ratingCount: 0,
    averageRating: null,
    assignedJobCount: 0,
    startedJobCount: 0,
    ...fields,
  };
}
