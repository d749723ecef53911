import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookableDate, SiteOverview } from '@/api/generated';
import { DeadlineNotice } from '@/features/bookings/components/DeadlineNotice';
import { SchedulePicker } from '@/features/bookings/components/SchedulePicker';
import { ScheduleSkeleton } from '@/features/bookings/components/ScheduleSkeleton';
import { SITE_ICONS } from '@/features/sites/siteIcons';
import { getAdapters } from '@/lib/adapters';
import { formatDate } from '@/lib/dates';
import {
  Card,
  Chip,
  Column,
  ErrorNotice,
  ListRow,
  ListScreen,
  QueryContent,
  SectionHeader,
  Text,
} from '@/shared/components';

import { formatVisitDates, getVisitDate, type StepProps } from '../draft';
import { SiteList } from './SiteList';
import { FlowFooter, FlowHeading, useFlowScreenProps } from './StepLayout';

interface ScheduleStepProps extends StepProps {
  dates: UseQueryResult<BookableDate[]>;
  /** The day of the earliest visit. Undefined until every site has a bookable date. */
  firstDay: BookableDate | undefined;
}

export function ScheduleStep({ draft, dates, firstDay, ...props }: ScheduleStepProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = getAdapters();
  const [editedSiteId, setEditedSiteId] = useState<string | null>(null);
  const minDate = dates.data?.[0]?.date;
  const maxDate = dates.data?.at(-1)?.date;
  const showsSiteDates =
    draft.sites.length > 1 && draft.date !== undefined && minDate !== undefined;
  const keepIfBookable = (date: string | undefined): string | undefined =>
    dates.data?.find((day) => day.date === date)?.date;

  const renderSite = (site: SiteOverview): ReactElement => {
    const date = keepIfBookable(getVisitDate(draft, site.id));
    const label = date ? formatDate(date, 'shortWithWeekday') : t('bookingFlow.schedule.noDate');
    return (
      <Card onPress={() => setEditedSiteId(site.id)}>
        <ListRow
          icon={SITE_ICONS[site.type]}
          title={site.name}
          trailing={<Chip label={label} tone={date && date !== draft.date ? 'accent' : 'tint'} />}
        />
      </Card>
    );
  };
  const header = (
    <>
      <FlowHeading
        step="schedule"
        subtitle={
          maxDate ? t('bookingFlow.schedule.subtitle', { date: formatDate(maxDate, 'long') }) : ''
        }
      />
      <QueryContent query={dates} skeleton={<ScheduleSkeleton />}>
        {(days) => (
          <SchedulePicker
            dates={days}
            value={{ date: keepIfBookable(draft.date), slot: draft.slot }}
            onChange={props.onChange}
          />
        )}
      </QueryContent>
      {firstDay && <DeadlineNotice day={firstDay} visitCount={draft.sites.length} />}
      {showsSiteDates && (
        <Column gap="none">
          <SectionHeader title={t('bookingFlow.schedule.bySite')} />
          <Text variant="detail" color="textMuted">
            {t('bookingFlow.schedule.bySiteHint')}
          </Text>
        </Column>
      )}
    </>
  );
  const summary = {
    caption: firstDay ? formatVisitDates(draft) : t('bookingFlow.schedule.noDate'),
    value: t(`common.slots.${draft.slot}`),
  };
  const footer = (
    <>
      <ErrorNotice error={props.error} />
      <FlowFooter summary={summary} disabled={!firstDay} onPress={props.onContinue} />
    </>
  );

  return (
    <ListScreen {...useFlowScreenProps()} footer={footer}>
      <SiteList sites={showsSiteDates ? draft.sites : []} header={header} renderSite={renderSite} />
      {editedSiteId && minDate && maxDate ? (
        <DatePicker
          date={keepIfBookable(getVisitDate(draft, editedSiteId)) ?? minDate}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={(date) => {
            props.onChange({ siteDates: { ...draft.siteDates, [editedSiteId]: date } });
            setEditedSiteId(null);
          }}
          onClose={() => setEditedSiteId(null)}
        />
      ) : null}
    </ListScreen>
  );
}
