import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/routes';
import {
  BackHeader,
  Button,
  EmptyState,
  IconButton,
  ListScreen,
  PagedList,
} from '@/shared/components';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';

import { NoSites } from '../components/NoSites';
import { SiteCard } from '../components/SiteCard';
import { SiteListControls, type SiteCriteria } from '../components/SiteListControls';
import { useSites } from '../hooks/useSites';

export function SitesScreen({ navigation, route }: ScreenProps<'Sites'>): ReactNode {
  const { t } = useTranslation();
  const [criteria, setCriteria] = useState<SiteCriteria>({
    search: '',
    sort: route.params?.filter ? 'due' : 'name',
    filter: route.params?.filter,
  });
  const search = useDebouncedValue(criteria.search);
  const query = useSites({ ...criteria, search });
  const unfilteredSites = useSites({ sort: 'name' }).data ?? [];
  const isFiltered = Boolean(search || criteria.filter);
  const hasControls = isFiltered || unfilteredSites.length > 1;

  const noMatches = (
    <EmptyState
      icon="search-outline"
      title={t('sites.noMatches.title')}
      message={t('sites.noMatches.message')}
    >
      <Button
        variant="secondary"
        label={t('sites.noMatches.showAll')}
        onPress={() => setCriteria({ ...criteria, search: '', filter: undefined })}
      />
    </EmptyState>
  );
  const addButton = (
    <IconButton
      variant="accent"
      icon="add"
      label={t('sites.add')}
      onPress={() => navigation.navigate('SiteEditor')}
    />
  );

  return (
    <ListScreen
      header={
        <BackHeader title={t('sites.title')} action={unfilteredSites.length > 0 && addButton} />
      }
    >
      <PagedList
        query={query}
        header={hasControls && <SiteListControls criteria={criteria} onChange={setCriteria} />}
        empty={isFiltered ? noMatches : <NoSites />}
        getKey={(site) => site.id}
        renderItem={(site) => (
          <SiteCard
            site={site}
            onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}
          />
        )}
      />
    </ListScreen>
  );
}
