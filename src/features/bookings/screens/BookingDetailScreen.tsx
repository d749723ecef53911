import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail, RatingResponse } from '@/api/generated';
import { PaymentCard } from '@/features/billing/components/PaymentCard';
import { ShareDocumentsButton } from '@/features/billing/components/ShareDocumentsButton';
import { PermissionPrompt } from '@/features/notifications/components/PermissionPrompt';
import { formatRelativeDate } from '@/lib/dates';
import { joinParts } from '@/lib/format';
import type { ScreenProps } from '@/navigation/routes';
import {
  BackHeader,
  Card,
  Column,
  Notice,
  QueryContent,
  Row,
  Screen,
  SectionHeader,
  SkeletonBlock,
  SkeletonCards,
  Text,
  useAnnouncement,
} from '@/shared/components';

import { BookingActions } from '../components/BookingActions';
import { BookingTimeline } from '../components/BookingTimeline';
import { FollowUpActions } from '../components/FollowUpActions';
import { QuoteBreakdown } from '../components/QuoteBreakdown';
import { ReportView } from '../components/ReportView';
import { ServiceScope } from '../components/ServiceScope';
import { StarRating } from '../components/StarRating';
import { StatusChip } from '../components/StatusChip';
import { StatusNotice } from '../components/StatusNotice';
import { VisitCard } from '../components/VisitCard';
import { useBooking } from '../hooks/useBooking';

function BookingSkeleton(): ReactNode {
  return (
    <Column>
      <SkeletonBlock width="55%" height={24} />
      <SkeletonBlock width="40%" height={14} />
      <SkeletonBlock height={100} />
      <SkeletonCards count={2} />
    </Column>
  );
}

function BookingTitle({ booking }: { booking: BookingDetail }): ReactNode {
  return (
    <Row>
      <Column fill gap="none">
        <Text role="heading" variant="heading">
          {booking.serviceName}
        </Text>
        <Text variant="detail" color="textMuted">
          {joinParts(booking.siteName, formatRelativeDate(booking.date))}
        </Text>
      </Column>
      <StatusChip status={booking.status} />
    </Row>
  );
}

function ConfirmationBanner(): ReactNode {
  const { t } = useTranslation();
  const message = t('bookings.detail.confirmed');
  useAnnouncement(message);
  return <Notice tone="success" message={message} />;
}

function RatingCard({ rating }: { rating: RatingResponse }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Text role="heading" variant="bodyStrong" fill>
          {t('bookings.rating.yours')}
        </Text>
        <StarRating stars={rating.stars} />
      </Row>
      {rating.comment ? <Text color="textSecondary">{rating.comment}</Text> : null}
    </Card>
  );
}

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>): ReactNode {
  const { t } = useTranslation();
  const { bookingId, justConfirmed } = route.params;
  const query = useBooking(bookingId);
  return (
    <Screen
      header={
        <BackHeader
          title={query.data?.reference ?? t('bookings.detail.title')}
          action={query.data?.report && <ShareDocumentsButton booking={query.data} />}
        />
      }
      footer={query.data && <BookingActions booking={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<BookingSkeleton />}>
        {(booking) => (
          <>
            {justConfirmed && booking.status === 'requested' && <ConfirmationBanner />}
            <BookingTitle booking={booking} />
            <BookingTimeline booking={booking} />
            {booking.report && (
              <ReportView
                report={booking.report}
                issueActions={<FollowUpActions booking={booking} />}
              >
                <PaymentCard bookingId={bookingId} />
              </ReportView>
            )}
            <StatusNotice booking={booking} />
            <VisitCard booking={booking} />
            {justConfirmed && <PermissionPrompt />}
            {booking.rating && <RatingCard rating={booking.rating} />}
            <SectionHeader title={t('bookings.detail.quote')} />
            <QuoteBreakdown quote={booking} capacityKw={booking.capacityKw} />
            <SectionHeader title={t('bookings.detail.included')} />
            <Card>
              <ServiceScope inclusions={booking.inclusions} scope={booking.scope} />
            </Card>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
