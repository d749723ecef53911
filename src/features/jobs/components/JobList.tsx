import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { JobListItem, ProviderProfileResponse } from '@/api/generated';
import { VerifiedBadge } from '@/features/bookings/components/VerifiedBadge';
import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { UnsentReports } from '@/features/report-draft/components/UnsentReports';
import { useUnsentDrafts } from '@/features/report-draft/hooks/useDrafts';
import { countDaysUntil, formatRelativeDate } from '@/lib/dates';
import { formatNumber, joinParts } from '@/lib/format';
import { refetchActiveQueries } from '@/lib/queryCache';
import {
  Button,
  EmptyState,
  FilterChips,
  ListScreen,
  Overline,
  PagedList,
  Row,
  StatsCard,
  TabHeader,
  Text,
} from '@/shared/components';

import { JobCard } from './JobCard';
import { useJobCounts, useJobs, type JobPeriod } from '../hooks/useJobs';

const PERIODS = ['upcoming', 'completed'] as const;

function ProviderHeader({ profile }: { profile: ProviderProfileResponse }): ReactNode {
  const { t } = useTranslation();
  const { businessName, averageRating, ratingCount } = profile;
  const rating =
    averageRating !== null &&
    t('jobs.rating', { average: averageRating.toFixed(1), count: ratingCount });
  const subtitle = (
    <Row gap="xs">
      <VerifiedBadge />
      <Text variant="detail" color="textMuted" fill>
        {joinParts(t('common.verified'), rating)}
      </Text>
    </Row>
  );
  return (
    <TabHeader
      title={businessName}
      avatarName={businessName}
      subtitle={subtitle}
      action={<NotificationBell />}
    />
  );
}

function JobStats(): ReactNode {
  const { t } = useTranslation();
  const counts = useJobCounts().data;
  const draftCount = useUnsentDrafts().length;
  const formatCount = (count: number | undefined): string =>
    count === undefined ? '–' : formatNumber(count);
  return (
    <StatsCard
      stats={[
        { label: t('common.dates.today'), value: formatCount(counts?.todayCount) },
        { label: t('jobs.stats.week'), value: formatCount(counts?.weekCount) },
        {
          label: t('jobs.stats.unsent', { count: draftCount }),
          value: formatCount(draftCount),
          isUrgent: draftCount > 0,
        },
      ]}
    />
  );
}

/** The Jobs tab of a verified provider. */
export function JobList({ profile }: { profile: ProviderProfileResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [period, setPeriod] = useState<JobPeriod>('upcoming');
  const query = useJobs(period);

  const getGroupLabel = ({ date, slot }: JobListItem): string =>
    joinParts(
      period === 'upcoming' && countDaysUntil(date) < 0 && t('jobs.overdue'),
      formatRelativeDate(date),
      period === 'upcoming' && t(`common.slots.${slot}`),
    );
  const renderJob = (job: JobListItem, previousJob: JobListItem | undefined): ReactNode => {
    const label = getGroupLabel(job);
    const startsGroup = !previousJob || getGroupLabel(previousJob) !== label;
    return (
      <>
        {startsGroup && <Overline label={label} />}
        <JobCard job={job} />
      </>
    );
  };

  return (
    <ListScreen header={<ProviderHeader profile={profile} />}>
      <PagedList
        query={query}
        onRefresh={refetchActiveQueries}
        getKey={(job) => job.id}
        renderItem={renderJob}
        header={
          <>
            <JobStats />
            <UnsentReports />
            <FilterChips
              options={PERIODS.map((value) => ({ value, label: t(`jobs.periods.${value}.label`) }))}
              value={period}
              onChange={setPeriod}
            />
          </>
        }
        empty={
          <EmptyState
            title={t(`jobs.periods.${period}.emptyTitle`)}
            message={t(`jobs.periods.${period}.emptyMessage`)}
          >
            {period === 'upcoming' && (
              <Button
                variant="secondary"
                label={t('jobs.addPincodes')}
                onPress={() => navigation.navigate('ProviderApplication')}
              />
            )}
          </EmptyState>
        }
      />
    </ListScreen>
  );
}
