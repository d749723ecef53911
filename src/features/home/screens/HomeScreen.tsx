import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { HomeResponse } from '@/api/generated';
import { LatestTip } from '@/features/learn/components/LatestTip';
import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { NoSites } from '@/features/sites/components/NoSites';
import { formatDate, getCurrentHour, getToday } from '@/lib/dates';
import { formatNumber } from '@/lib/format';
import { useSession } from '@/lib/SessionContext';
import { Button, QueryContent, Screen, SectionHeader, TabHeader } from '@/shared/components';

import { Hero } from '../components/Hero';
import { HomeSkeleton } from '../components/HomeSkeleton';
import { NextVisitCard } from '../components/NextVisitCard';
import { Reminders } from '../components/Reminders';
import { SiteSummary } from '../components/SiteSummary';
import { buildHeadline } from '../headline';
import { useHome } from '../hooks/useHome';

const MIN_SUMMARY_SITE_COUNT = 4;

function getGreetingPeriod(): 'morning' | 'afternoon' | 'evening' {
  const hour = getCurrentHour();
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

function HomeContent({ home }: { home: HomeResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { siteCounts, nextBooking, reminders } = home;
  const sitesLink = (
    <Button variant="link" label={t('sites.title')} onPress={() => navigation.navigate('Sites')} />
  );
  return (
    <>
      <Hero headline={buildHeadline(home)} />
      {nextBooking && <NextVisitCard booking={nextBooking} slotHours={home.slotHours} />}
      <Button
        label={t('bookings.bookService')}
        trailingIcon="arrow-forward"
        requiresConnection={t('sites.bookOffline')}
        onPress={() => navigation.navigate('BookService')}
      />
      {siteCounts.total >= MIN_SUMMARY_SITE_COUNT ? (
        <>
          <SectionHeader
            title={t('home.siteCount', { number: formatNumber(siteCounts.total) })}
            action={sitesLink}
          />
          <SiteSummary counts={siteCounts} />
          {reminders.length > 0 && <Reminders reminders={reminders} />}
        </>
      ) : (
        <Reminders reminders={reminders} headerAction={sitesLink} />
      )}
      {home.latestTip && <LatestTip tip={home.latestTip} />}
    </>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const query = useHome();
  const hasNoSites = query.data?.siteCounts.total === 0;
  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <TabHeader
          avatarName={user.name}
          title={t(`home.greetings.${hasNoSites ? 'welcome' : getGreetingPeriod()}`)}
          subtitle={formatDate(getToday(), 'longWithWeekday')}
          action={<NotificationBell />}
        />
      }
    >
      <QueryContent query={query} skeleton={<HomeSkeleton />}>
        {(home) => (hasNoSites ? <NoSites /> : <HomeContent home={home} />)}
      </QueryContent>
    </Screen>
  );
}
