import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinParts } from '@/lib/format';
import { ListRow } from '@/shared/components';

import { countAnswers, type ReportDraft } from '../draft';
import { useAcceptedDraftCleanup } from '../hooks/useAcceptedDraftCleanup';

/** Shows a draft's progress, and opens it. */
export function DraftRow({ draft, title }: { draft: ReportDraft; title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { job, photos } = draft;
  useAcceptedDraftCleanup(job.id);
  const sentCount = photos.filter(({ uploadId }) => uploadId).length;
  return (
    <ListRow
      icon="document-text-outline"
      tone="warning"
      title={title}
      subtitle={joinParts(
        t('jobs.report.answered', {
          answered: countAnswers(draft),
          total: job.checklistItems.length,
        }),
        photos.length > 0 && t('jobs.photos.progress', { sent: sentCount, count: photos.length }),
      )}
      onPress={() => navigation.navigate('ReportForm', { bookingId: job.id })}
    />
  );
}
