import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, TextField } from '@/shared/components';

import { hasFailedItem, MAX_TEXT_LENGTH, type ReportDraft, type ReportPart } from '../draft';
import { updateDraft } from '../draftStore';
import { Checklist } from './Checklist';
import { PhotoSection } from './PhotoSection';

interface ReportFieldsProps {
  draft: ReportDraft;
  /** The parts to mark as missing. */
  invalidParts: ReportPart[];
}

export function ReportFields({ draft, invalidParts }: ReportFieldsProps): ReactNode {
  const { t } = useTranslation();
  const issuesLabel = t('jobs.report.issues');
  const getError = (part: ReportPart): string | undefined =>
    invalidParts.includes(part) ? t(`jobs.report.missing.${part}`) : undefined;

  return (
    <>
      <Card>
        <PhotoSection draft={draft} stage="before" error={getError('beforePhotos')} />
        <PhotoSection draft={draft} stage="after" error={getError('afterPhotos')} />
      </Card>
      <Card>
        <Checklist draft={draft} error={getError('checklist')} />
        <TextField
          multiline
          label={hasFailedItem(draft) ? issuesLabel : t('common.optional', { label: issuesLabel })}
          placeholder={t('jobs.report.issuesPlaceholder')}
          value={draft.issues}
          onChangeText={(issues) => void updateDraft(draft.job, () => ({ issues }))}
          maxLength={MAX_TEXT_LENGTH}
          error={getError('issues')}
        />
      </Card>
      <Card>
        <TextField
          multiline
          label={t('jobs.report.notes')}
          placeholder={t('jobs.report.notesPlaceholder')}
          hint={t('jobs.report.notesHint')}
          value={draft.notes}
          onChangeText={(notes) => void updateDraft(draft.job, () => ({ notes }))}
          maxLength={MAX_TEXT_LENGTH}
          error={getError('notes')}
        />
      </Card>
    </>
  );
}
