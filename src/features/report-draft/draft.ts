/** A service report that exists only on this phone, and its rules. */
import type { BookingDetail, ReportCreate } from '@/api/generated';

export const MAX_PHOTOS_PER_STAGE = 10;
export const MAX_TEXT_LENGTH = 4000;

export type PhotoStage = 'before' | 'after';

export interface DraftPhoto {
  /** The photo's key in the `PhotoStore`. */
  id: string;
  stage: PhotoStage;
  /** Null until the server has the photo. */
  uploadId: string | null;
}

/** A draft keeps these fields, so that it stays readable after the job is reassigned. */
export type DraftJob = Pick<
  BookingDetail,
  'id' | 'reference' | 'siteName' | 'serviceName' | 'date' | 'checklistItems'
>;

export interface ReportDraft {
  job: DraftJob;
  /** Keyed by the checklist item's index, which is the same in every language. */
  answers: Partial<Record<number, boolean>>;
  photos: DraftPhoto[];
  notes: string;
  issues: string;
}

export type ReportPart = 'beforePhotos' | 'afterPhotos' | 'checklist' | 'issues' | 'notes';

export function toDraftJob(job: DraftJob): DraftJob {
  const { id, reference, siteName, serviceName, date, checklistItems } = job;
  return { id, reference, siteName, serviceName, date, checklistItems };
}

export function createEmptyDraft(job: DraftJob): ReportDraft {
  return { job: toDraftJob(job), answers: {}, photos: [], notes: '', issues: '' };
}

export function countAnswers(draft: ReportDraft): number {
  return Object.keys(draft.answers).length;
}

export function isDraftEmpty(draft: ReportDraft): boolean {
  return countAnswers(draft) === 0 && draft.photos.length === 0 && !draft.notes && !draft.issues;
}

export function listStagePhotos(draft: ReportDraft, stage: PhotoStage): DraftPhoto[] {
  return draft.photos.filter((photo) => photo.stage === stage);
}

export function hasFailedItem(draft: ReportDraft): boolean {
  return Object.values(draft.answers).includes(false);
}

/** Returns the parts that block Complete, in the order of the form. */
export function listMissingParts(draft: ReportDraft): ReportPart[] {
  const parts: ReportPart[] = [];
  if (listStagePhotos(draft, 'before').length === 0) parts.push('beforePhotos');
  if (listStagePhotos(draft, 'after').length === 0) parts.push('afterPhotos');
  if (countAnswers(draft) < draft.job.checklistItems.length) parts.push('checklist');
  if (hasFailedItem(draft) && !draft.issues.trim()) parts.push('issues');
  if (!draft.notes.trim()) parts.push('notes');
  return parts;
}

export function buildReportBody(draft: ReportDraft): ReportCreate {
  const listUploadIds = (stage: PhotoStage): string[] =>
    listStagePhotos(draft, stage).flatMap(({ uploadId }) => uploadId ?? []);
  return {
    checklist: draft.job.checklistItems.map((item, index) => ({
      item,
      ok: draft.answers[index] === true,
    })),
    beforePhotos: listUploadIds('before'),
    afterPhotos: listUploadIds('after'),
    notes: draft.notes,
    issues: draft.issues,
  };
}
