import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Overline } from '@/shared/components';

import { DraftRow } from './DraftRow';
import { useUnsentDrafts } from '../hooks/useDrafts';

/** Lists every draft, including one whose job is no longer in the provider's list. */
export function UnsentReports(): ReactNode {
  const { t } = useTranslation();
  const drafts = useUnsentDrafts();
  if (drafts.length === 0) return null;
  return (
    <Card>
      <Overline label={t('jobs.report.unsent')} />
      {drafts.map((draft) => (
        <DraftRow key={draft.job.id} draft={draft} title={draft.job.siteName} />
      ))}
    </Card>
  );
}
