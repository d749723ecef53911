import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { DraftRow } from '@/features/report-draft/components/DraftRow';
import { useDrafts } from '@/features/report-draft/hooks/useDrafts';
import { Card, ListRow } from '@/shared/components';

import { DeclineSheet } from './DeclineSheet';
import { IncidentSheet } from './IncidentSheet';

/** What the provider can do with an active job, apart from the screen's main action. */
export function JobActions({ job }: { job: BookingDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useDrafts()?.[job.id];
  const [openSheet, setOpenSheet] = useState<'incident' | 'decline' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Card>
      {draft ? (
        <DraftRow draft={draft} title={t('jobs.report.title')} />
      ) : (
        <ListRow
          icon="document-text-outline"
          title={t('jobs.report.title')}
          subtitle={t('jobs.report.rowHint')}
          onPress={() => navigation.navigate('ReportForm', { bookingId: job.id })}
        />
      )}
      <ListRow
        icon="warning-outline"
        title={t('jobs.incident.title')}
        subtitle={t('jobs.incident.rowHint')}
        onPress={() => setOpenSheet('incident')}
      />
      {job.status === 'assigned' && (
        <ListRow
          icon="close-circle-outline"
          tone="danger"
          title={t('jobs.decline.action')}
          onPress={() => setOpenSheet('decline')}
        />
      )}
      {openSheet === 'incident' && <IncidentSheet bookingId={job.id} onClose={closeSheet} />}
      {openSheet === 'decline' && <DeclineSheet bookingId={job.id} onClose={closeSheet} />}
    </Card>
  );
}
