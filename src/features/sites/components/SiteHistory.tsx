import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingCard } from '@/features/bookings/components/BookingCard';
import { useBookings } from '@/features/bookings/hooks/useBookings';
import { Button, Card, ListRow, QueryContent, SkeletonCards } from '@/shared/components';

const BOOKINGS_PER_STEP = 5;

export function SiteHistory({ siteId }: { siteId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useBookings({ siteId });
  const [visibleCount, setVisibleCount] = useState(BOOKINGS_PER_STEP);
  const hasHiddenBookings = (query.data?.length ?? 0) > visibleCount;
  const showMore = (): void => {
    if (!hasHiddenBookings) void query.fetchNextPage();
    setVisibleCount(visibleCount + BOOKINGS_PER_STEP);
  };

  if (query.data?.length === 0) {
    return (
      <Card>
        <ListRow
          icon="time-outline"
          title={t('sites.noVisitYet')}
          subtitle={t('sites.detail.noHistory')}
        />
      </Card>
    );
  }
  return (
    <QueryContent query={query} skeleton={<SkeletonCards count={1} />}>
      {(bookings) => (
        <>
          {bookings.slice(0, visibleCount).map((booking) => (
            <BookingCard
              key={booking.id}
              booking={booking}
              onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
            />
          ))}
          {(hasHiddenBookings || query.hasNextPage) && (
            <Button
              variant="link"
              label={t('sites.detail.showMore')}
              loading={query.isFetchingNextPage}
              onPress={showMore}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
