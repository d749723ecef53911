import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { formatNumber, joinParts } from '@/lib/format';
import { refetchActiveQueries } from '@/lib/queryCache';
import {
  Button,
  EmptyState,
  FilterChips,
  ListScreen,
  PagedList,
  SearchField,
  TabHeader,
} from '@/shared/components';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';

import { ProviderCard } from '../components/ProviderCard';
import { useProviderCounts, useProviders, type ProviderView } from '../hooks/useProviders';

const VIEWS: ProviderView[] = ['review', 'verified', 'rejected'];

export function ProvidersScreen(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<ProviderView>('review');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useProviders(view, search);
  const counts = useProviderCounts().data;
  const options = VIEWS.map((value) => ({
    value,
    label: joinParts(t(`providers.views.${value}.label`), counts && formatNumber(counts[value])),
  }));

  // Before the first provider, the review list says how to get an applicant.
  const emptyView = view === 'review' && counts?.verified === 0 ? 'verified' : view;
  const empty = search ? (
    <EmptyState
      icon="search-outline"
      title={t('providers.noMatch.title')}
      message={t('providers.noMatch.message', { search })}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t(`providers.views.${emptyView}.emptyTitle`)}
      message={t(`providers.views.${emptyView}.emptyMessage`)}
    >
      {view !== 'verified' && Boolean(counts?.verified) && (
        <Button
          variant="secondary"
          label={t('providers.showVerified')}
          onPress={() => setView('verified')}
        />
      )}
    </EmptyState>
  );

  return (
    <ListScreen
      header={<TabHeader title={t('common.tabs.Providers')} action={<NotificationBell />} />}
    >
      <PagedList
        query={query}
        onRefresh={refetchActiveQueries}
        getKey={({ userId }) => userId}
        renderItem={(provider) => <ProviderCard provider={provider} />}
        header={
          <>
            <SearchField
              label={t('providers.search')}
              value={searchText}
              onChange={setSearchText}
            />
            {!search && <FilterChips options={options} value={view} onChange={setView} />}
          </>
        }
        empty={empty}
      />
    </ListScreen>
  );
}
