import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { PaymentCard } from '@/features/billing/components/PaymentCard';
import { BookingTimeline } from '@/features/bookings/components/BookingTimeline';
import { ReportView } from '@/features/bookings/components/ReportView';
import { ServiceScope } from '@/features/bookings/components/ServiceScope';
import { useBooking } from '@/features/bookings/hooks/useBooking';
import type { ScreenProps } from '@/navigation/routes';
import {
  BackHeader,
  Button,
  Card,
  DetailSkeleton,
  isNotFound,
  Notice,
  QueryContent,
  Screen,
  SectionHeader,
  Text,
} from '@/shared/components';

import { CustomerRating } from '../components/CustomerRating';
import { JobActions } from '../components/JobActions';
import { JobSummaryCard } from '../components/JobSummaryCard';
import { SiteAccessCard } from '../components/SiteAccessCard';
import { StartButton } from '../components/StartButton';
import { useMarkAssignmentOpened } from '../hooks/useMarkAssignmentOpened';

function JobContent({ job }: { job: BookingDetail }): ReactNode {
  const { t } = useTranslation();
  const isActive = job.status === 'assigned' || job.status === 'in_progress';
  return (
    <>
      {job.status === 'cancelled' && <Notice tone="warning" message={t('jobs.detail.cancelled')} />}
      <JobSummaryCard job={job} />
      {job.siteAccess && <SiteAccessCard access={job.siteAccess} pincode={job.pincode} />}
      {isActive && (
        <>
          <JobActions job={job} />
          <SectionHeader title={t('jobs.detail.scope')} />
          <Card>
            <ServiceScope inclusions={job.inclusions} scope={job.scope} />
          </Card>
        </>
      )}
      {job.report && (
        <>
          <PaymentCard bookingId={job.id} />
          <Card>
            <Text role="heading" variant="bodyStrong">
              {t('jobs.detail.rating')}
            </Text>
            <CustomerRating rating={job.rating} />
          </Card>
          <SectionHeader title={t('jobs.report.title')} />
          <ReportView report={job.report} />
        </>
      )}
      <SectionHeader title={t('jobs.detail.history')} />
      <BookingTimeline booking={job} />
    </>
  );
}

function OpenReportButton({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('jobs.detail.fillReport')}
      onPress={() => navigation.navigate('ReportForm', { bookingId })}
    />
  );
}

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  const job = isNotFound(query.error) ? undefined : query.data;
  useMarkAssignmentOpened(job);

  let footer: ReactNode;
  if (job?.status === 'assigned') footer = <StartButton job={job} />;
  else if (job?.status === 'in_progress') footer = <OpenReportButton bookingId={job.id} />;

  return (
    <Screen
      header={<BackHeader title={t('jobs.detail.title')} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<DetailSkeleton summaryHeight={208} />}>
        {(data) => <JobContent job={data} />}
      </QueryContent>
    </Screen>
  );
}
