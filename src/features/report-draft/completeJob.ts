import { startBooking, submitReport, type BookingDetail } from '@/api/generated';
import { cacheBooking } from '@/features/bookings/hooks/useBooking';
import { ApiError } from '@/lib/errors';
import { i18n } from '@/lib/i18n';

import { buildReportBody, createEmptyDraft, type DraftJob } from './draft';
import { clearUploadIds, findDraft } from './draftStore';
import { retryFailedUploads } from './photoQueue';

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

async function startJob(job: DraftJob): Promise<void> {
  try {
    cacheBooking((await startBooking({ path: { booking_id: job.id } })).data);
  } catch (error) {
    // The response to an earlier report was lost. Repeating the report returns the stored one.
    if (!hasErrorCode(error, 'booking_is_completed')) throw error;
  }
}

async function sendDraft(job: DraftJob): Promise<{ data: BookingDetail }> {
  await retryFailedUploads();
  const draft = findDraft(job.id) ?? createEmptyDraft(job);
  if (draft.photos.some(({ uploadId }) => !uploadId)) {
    throw new ApiError({ code: 'photos_not_sent', message: i18n.t('jobs.photos.notAllSent') });
  }
  return submitReport({ path: { booking_id: job.id }, body: buildReportBody(draft) });
}

/** Starts the job if it is still assigned, finishes the uploads and submits the draft. */
export async function completeJob(
  job: DraftJob,
  needsStart: boolean,
): Promise<{ data: BookingDetail }> {
  if (needsStart) await startJob(job);
  try {
    return await sendDraft(job);
  } catch (error) {
    if (!hasErrorCode(error, 'upload_missing')) throw error;
    await clearUploadIds(job);
    return sendDraft(job);
  }
}
