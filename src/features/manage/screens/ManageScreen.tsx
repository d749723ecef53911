import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BillingRows } from '@/features/billing/components/BillingRows';
import { useSlotHours } from '@/features/bookings/hooks/useSlotHours';
import { joinParts } from '@/lib/format';
import { refetchActiveQueries } from '@/lib/queryCache';
import { Card, ListRow, Overline, Screen, TabHeader } from '@/shared/components';
import { usePublicSettings } from '@/shared/hooks/usePublicSettings';

import { OverviewSection } from '../components/OverviewSection';
import { SetupChecklist } from '../components/SetupChecklist';
import { useOverview, useSetupStatus } from '../hooks/useOverview';

export function ManageScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setupStatus = useSetupStatus().data;
  const hasBookings = useOverview().data?.weeks.some((week) => week.bookingCount > 0);
  const legalName = usePublicSettings().data?.contact?.legalName;
  const { morning, afternoon } = useSlotHours();
  const needsSetup = setupStatus?.isComplete === false;

  return (
    <Screen
      header={<TabHeader title={t('common.tabs.Manage')} subtitle={legalName} />}
      onRefresh={refetchActiveQueries}
    >
      {needsSetup && <SetupChecklist status={setupStatus} />}
      {(!needsSetup || hasBookings) && <OverviewSection />}
      <Overline label={t('manage.groups.services')} />
      <Card>
        <ListRow
          icon="pricetags-outline"
          title={t('manage.catalogue.title')}
          subtitle={t('manage.catalogue.hint')}
          onPress={() => navigation.navigate('Catalogue')}
        />
        <ListRow
          icon="time-outline"
          title={t('manage.slotHours.title')}
          subtitle={joinParts(morning, afternoon)}
          onPress={() => navigation.navigate('SlotHours')}
        />
        <ListRow
          icon="map-outline"
          title={t('manage.coverage.title')}
          subtitle={t('manage.coverage.hint')}
          onPress={() => navigation.navigate('CoverageGaps')}
        />
        <ListRow
          icon="play-circle-outline"
          title={t('learn.admin.title')}
          subtitle={t('manage.content.hint')}
          onPress={() => navigation.navigate('ContentList')}
        />
      </Card>
      <Overline label={t('manage.groups.business')} />
      <Card>
        <BillingRows />
        <ListRow
          icon="business-outline"
          title={t('manage.business.title')}
          subtitle={t('manage.business.hint')}
          onPress={() => navigation.navigate('BusinessDetails')}
        />
        <ListRow
          icon="person-remove-outline"
          title={t('manage.deletions.title')}
          subtitle={t('manage.deletions.hint')}
          onPress={() => navigation.navigate('DeletionRequests')}
        />
      </Card>
    </Screen>
  );
}
