import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';

import { Card, TextField } from '@/shared/components';

import { hasFailedItem, MAX_TEXT_LENGTH, type ReportDraft, type ReportPart } from '../draft';
import { updateDraft } from '../draftStore';
import { Checklist } from './Checklist';
import { PhotoSection } from './PhotoSection';

interface ReportFieldsProps {
  draft: ReportDraft;
  /** The parts to mark as missing. */
  invalidParts: ReportPart[];
  /** Reports the vertical offset of the card that holds `parts`. */
  onCardLayout: (parts: ReportPart[], offset: number) => void;
}

export function ReportFields({ draft, invalidParts, onCardLayout }: ReportFieldsProps): ReactNode {
  const { t } = useTranslation();
  const issuesLabel = t('jobs.report.issues');
  const getError = (part: ReportPart): string | undefined =>
    invalidParts.includes(part) ? t(`jobs.report.missing.${part}`) : undefined;
  const createLayoutHandler = (parts: ReportPart[]) => (event: LayoutChangeEvent) =>
    onCardLayout(parts, event.nativeEvent.layout.y);

  return (
    <>
      <View onLayout={createLayoutHandler(['beforePhotos', 'afterPhotos'])}>
        <Card>
          <PhotoSection draft={draft} stage="before" error={getError('beforePhotos')} />
          <PhotoSection draft={draft} stage="after" error={getError('afterPhotos')} />
        </Card>
      </View>
      <View onLayout={createLayoutHandler(['checklist'])}>
        <Card>
          <Checklist draft={draft} error={getError('checklist')} />
        </Card>
      </View>
      <View onLayout={createLayoutHandler(['issues', 'notes'])}>
        <Card>
          <TextField
            multiline
            label={
              hasFailedItem(draft) ? issuesLabel : t('common.optional', { label: issuesLabel })
            }
            placeholder={t('jobs.report.issuesPlaceholder')}
            value={draft.issues}
            onChangeText={(issues) => void updateDraft(draft.job, () => ({ issues }))}
            maxLength={MAX_TEXT_LENGTH}
            error={getError('issues')}
          />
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
      </View>
    </>
  );
}
