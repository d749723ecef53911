import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SiteOverview } from '@/api/generated';
import { countDaysUntil, formatDate } from '@/lib/dates';
import type { Tone } from '@/lib/theme';
import { Chip, Row } from '@/shared/components';

import { describeDueDate, isDueSoon } from '../dueDates';

function getDueTone(dueDate: string): Tone {
  if (countDaysUntil(dueDate) < 0) return 'danger';
  return isDueSoon(dueDate) ? 'warning' : 'success';
}

export function SiteStatusChips({ site }: { site: SiteOverview }): ReactNode {
  const { t } = useTranslation();
  const { nextDueDate, nextDueKind, nextVisitDate } = site;
  return (
    <Row wrap gap="sm">
      {nextVisitDate && (
        <Chip
          tone="teal"
          label={t('sites.bookedFor', { date: formatDate(nextVisitDate, 'short') })}
        />
      )}
      {nextDueDate && nextDueKind && (
        <Chip tone={getDueTone(nextDueDate)} label={describeDueDate(nextDueKind, nextDueDate)} />
      )}
      {!nextVisitDate && !nextDueDate && <Chip tone="neutral" label={t('sites.noVisitYet')} />}
      {site.hasIssues && <Chip tone="warning" label={t('sites.filters.issues')} />}
    </Row>
  );
}
