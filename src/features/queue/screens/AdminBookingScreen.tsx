import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminBookingDetail } from '@/api/generated';
import { PaymentCard } from '@/features/billing/components/PaymentCard';
import { QuoteBreakdown } from '@/features/bookings/components/QuoteBreakdown';
import { ReportView } from '@/features/bookings/components/ReportView';
import { StatusChip } from '@/features/bookings/components/StatusChip';
import { useSlotHours } from '@/features/bookings/hooks/useSlotHours';
import { useIsOnline } from '@/lib/connectivity';
import { formatDate } from '@/lib/dates';
import { formatCapacity, joinParts } from '@/lib/format';
import type { ScreenProps } from '@/navigation/routes';
import {
  BackHeader,
  Button,
  Card,
  Column,
  DetailSkeleton,
  ListRow,
  Notice,
  OfflineHint,
  Overline,
  QueryContent,
  Row,
  Screen,
  SectionHeader,
  Text,
} from '@/shared/components';

import { getAssignmentBlocker } from '../assignability';
import { ACTION_SHEETS, type BookingAction } from '../components/BookingActionSheets';
import { BookingHistory } from '../components/BookingHistory';
import { EscalationCard } from '../components/EscalationCard';
import { PartiesCard } from '../components/PartiesCard';
import { SiteCard } from '../components/SiteCard';
import { useAdminBooking } from '../hooks/useQueue';

interface SectionProps {
  booking: AdminBookingDetail;
  onAction: (action: BookingAction) => void;
}

function isAwaitingVisit({ status }: AdminBookingDetail): boolean {
  return status === 'requested' || status === 'assigned';
}

function VisitCard({ booking }: { booking: AdminBookingDetail }): ReactNode {
  const { t } = useTranslation();
  const hours = useSlotHours()[booking.slot];
  return (
    <Card dark>
      <Row wrap gap="sm" justify="space-between">
        <Overline dark label={booking.serviceName} />
        <StatusChip status={booking.status} />
      </Row>
      <Column gap="none">
        <Text variant="heading" color="white">
          {formatDate(booking.date, 'longWithWeekday')}
        </Text>
        <Text color="textMutedOnDark">
          {joinParts(
            hours ?? t(`common.slots.${booking.slot}`),
            formatCapacity(booking.capacityKw),
          )}
        </Text>
      </Column>
    </Card>
  );
}

/** Rescheduling is the main action while no provider can be assigned. */
function ScheduleActions({ booking, onAction }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canAssign = getAssignmentBlocker(booking) === null;
  return (
    <>
      <Row>
        <Button
          fill
          disabled={!isOnline}
          variant={canAssign ? 'secondary' : 'primary'}
          label={t('queue.booking.reschedule')}
          onPress={() => navigation.navigate('Reschedule', { bookingId: booking.id })}
        />
        {canAssign && (
          <Button
            fill
            disabled={!isOnline}
            label={t(booking.providerId ? 'queue.assign.reassign' : 'queue.assign.action')}
            onPress={() => onAction('assign')}
          />
        )}
      </Row>
      <OfflineHint />
    </>
  );
}

function BookingSections({ booking, onAction }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { report, rating, pincode } = booking;
  const blocker = isAwaitingVisit(booking) && getAssignmentBlocker(booking);
  return (
    <>
      <VisitCard booking={booking} />
      <EscalationCard booking={booking} onResolve={() => onAction('resolve')} />
      {blocker && (
        <Notice tone="warning" message={t(`queue.blockers.${blocker}.hint`, { pincode })} />
      )}
      <PartiesCard booking={booking} />
      <SiteCard booking={booking} />
      {rating && (
        <Card>
          <ListRow
            icon="star"
            title={t('queue.booking.rating', { stars: rating.stars })}
            subtitle={rating.comment}
          />
        </Card>
      )}
      {booking.status === 'completed' && <PaymentCard bookingId={booking.id} />}
      {report && (
        <>
          <SectionHeader title={t('queue.booking.report')} />
          <ReportView report={report} />
        </>
      )}
      <SectionHeader title={t('queue.booking.quote')} />
      <QuoteBreakdown quote={booking} capacityKw={booking.capacityKw} />
      <SectionHeader title={t('queue.history.title')} />
      <BookingHistory events={booking.history} />
      {booking.canCancel && (
        <Button
          variant="dangerLink"
          requiresConnection
          label={t('bookings.cancel.action')}
          onPress={() => onAction('cancel')}
        />
      )}
    </>
  );
}

export function AdminBookingScreen({ route }: ScreenProps<'AdminBooking'>): ReactNode {
  const { t } = useTranslation();
  const query = useAdminBooking(route.params.bookingId);
  const [action, setAction] = useState<BookingAction>();
  const booking = query.data;
  const ActionSheet = action && ACTION_SHEETS[action];

  let footer: ReactNode;
  if (booking && isAwaitingVisit(booking)) {
    footer = <ScheduleActions booking={booking} onAction={setAction} />;
  } else if (booking?.status === 'in_progress') {
    footer = (
      <Button
        variant="secondary"
        requiresConnection
        icon="arrow-undo-outline"
        label={t('queue.revert.action')}
        onPress={() => setAction('revert')}
      />
    );
  }

  return (
    <>
      <Screen
        header={<BackHeader title={booking?.reference ?? t('queue.booking.title')} />}
        footer={footer}
        onRefresh={query.refetch}
      >
        <QueryContent query={query} skeleton={<DetailSkeleton summaryHeight={122} />}>
          {(data) => <BookingSections booking={data} onAction={setAction} />}
        </QueryContent>
      </Screen>
      {booking && ActionSheet && (
        <ActionSheet booking={booking} onClose={() => setAction(undefined)} />
      )}
    </>
  );
}
