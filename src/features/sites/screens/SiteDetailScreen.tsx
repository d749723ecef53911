import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SiteOverview } from '@/api/generated';
import { formatNumber } from '@/lib/format';
import { invalidateTopics } from '@/lib/queryCache';
import type { ScreenProps } from '@/navigation/routes';
import {
  BackHeader,
  Button,
  Column,
  IconButton,
  isNotFound,
  QueryContent,
  Screen,
  SectionHeader,
  SkeletonBlock,
  SkeletonCards,
  StatsCard,
  Text,
} from '@/shared/components';

import { DeleteSiteSheet } from '../components/DeleteSiteSheet';
import { SiteDetailsCard } from '../components/SiteDetailsCard';
import { SiteHistory } from '../components/SiteHistory';
import { SiteLocationCard } from '../components/SiteLocationCard';
import { SiteStatusChips } from '../components/SiteStatusChips';
import { useSite } from '../hooks/useSite';

function SiteSkeleton(): ReactNode {
  return (
    <Column>
      <SkeletonBlock width="55%" height={28} />
      <SkeletonBlock width="35%" height={24} />
      <SkeletonBlock height={84} />
      <SkeletonBlock height={84} />
      <SkeletonCards count={1} />
    </Column>
  );
}

function SiteContent({ site }: { site: SiteOverview }): ReactNode {
  const { t } = useTranslation();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  return (
    <>
      <Text role="heading" variant="heading">
        {site.name}
      </Text>
      <SiteStatusChips site={site} />
      <StatsCard
        stats={[
          { label: 'kW', value: formatNumber(site.capacityKw) },
          { label: t('sites.detail.panels'), value: formatNumber(site.panelCount) },
        ]}
      />
      <SiteLocationCard site={site} />
      <SectionHeader title={t('sites.detail.history')} />
      <SiteHistory siteId={site.id} />
      <SectionHeader title={t('sites.detail.details')} />
      <SiteDetailsCard site={site} />
      <Button
        requiresConnection
        variant="dangerLink"
        icon="trash-outline"
        label={t('sites.delete.action')}
        onPress={() => setIsDeleteOpen(true)}
      />
      {isDeleteOpen && <DeleteSiteSheet site={site} onClose={() => setIsDeleteOpen(false)} />}
    </>
  );
}

export function SiteDetailScreen({ navigation, route }: ScreenProps<'SiteDetail'>): ReactNode {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const query = useSite(siteId);
  const hasActions = query.data !== undefined && !isNotFound(query.error);
  const refreshSite = (): Promise<unknown> => {
    invalidateTopics(['bookings']);
    return query.refetch();
  };

  const editButton = (
    <IconButton
      variant="square"
      icon="create-outline"
      label={t('sites.editor.editTitle')}
      onPress={() => navigation.navigate('SiteEditor', { siteId })}
    />
  );
  const bookButton = (
    <Button
      label={t('bookings.bookService')}
      requiresConnection={t('sites.bookOffline')}
      onPress={() => navigation.navigate('BookService', { siteId })}
    />
  );

  return (
    <Screen
      header={<BackHeader title={t('sites.detail.title')} action={hasActions && editButton} />}
      footer={hasActions && bookButton}
      onRefresh={refreshSite}
    >
      <QueryContent query={query} skeleton={<SiteSkeleton />}>
        {(site) => <SiteContent site={site} />}
      </QueryContent>
    </Screen>
  );
}
