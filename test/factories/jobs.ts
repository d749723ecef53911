import { buildPage, mockRoute } from '../api';
import { buildBooking } from './bookings';

export function buildOwnProfile(fields = {}) {
  return {
    userId: 'user-1',
    businessName: 'Sunline Services',
    pincodes: ['560001'],
    experienceYears: 6,
    idDocumentId: 'document-1',
    status: 'verified',
    reviewNote: null,
    submittedAt: '2027-01-09T04:30:00Z',
    pendingBusinessName: null,
    pendingIdDocumentId: null,
    completedJobCount: 70,
    ratingCount: 63,
    averageRating: 4.8,
    ...fields,
  };
}

/** A job in progress today. */
export function buildJob(fields = {}) {
  return buildBooking({ status: 'in_progress', date: '2027-01-10', ...fields });
}

/** Answers the reads of a provider's Jobs tab, and of each job in it. */
export function mockProviderReads({ profile = buildOwnProfile(), jobs = [buildJob()] } = {}) {
  mockRoute('GET /me/provider-profile', { profile });
  mockRoute('GET /job-counts', { todayCount: 2, weekCount: 9 });
  mockRoute('GET /jobs', buildPage(jobs));
  for (const job of jobs) mockRoute(`GET /bookings/${job.id}`, job);
}
