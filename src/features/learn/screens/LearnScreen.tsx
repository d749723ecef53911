import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentType } from '@/api/generated';
import {
  Button,
  Column,
  EmptyState,
  FilterChips,
  IconButton,
  ListScreen,
  SearchField,
  TabHeader,
} from '@/shared/components';
import { useAndroidBack } from '@/shared/hooks/useAndroidBack';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';

import { CardFeed, MixedFeed, ReelGrid } from '../components/Feeds';
import { CONTENT_ICONS } from '../contentIcons';

const TYPES = Object.values(ContentType);
const FILTERS = ['all', ...TYPES] as const;

type TypeFilter = (typeof FILTERS)[number];

function Feed(props: { filter: TypeFilter; search: string; onReset: () => void }): ReactNode {
  const { t } = useTranslation();
  const { filter, search } = props;
  const showAll = <Button variant="secondary" label={t('learn.showAll')} onPress={props.onReset} />;

  if (search) {
    const empty = (
      <EmptyState
        icon="search-outline"
        title={t('learn.noMatch.title')}
        message={t('learn.noMatch.message')}
      >
        {showAll}
      </EmptyState>
    );
    return (
      <CardFeed filter={{ type: filter === 'all' ? TYPES : [filter], search }} empty={empty} />
    );
  }
  if (filter === 'all') {
    const empty = <EmptyState title={t('learn.empty.all')} message={t('learn.empty.message')} />;
    return <MixedFeed empty={empty} />;
  }
  const empty = (
    <EmptyState
      icon={CONTENT_ICONS[filter]}
      title={t(`learn.empty.${filter}`)}
      message={t('learn.empty.filterMessage')}
    >
      {showAll}
    </EmptyState>
  );
  if (filter === 'reel') return <ReelGrid empty={empty} />;
  return <CardFeed key={filter} filter={{ type: [filter] }} empty={empty} />;
}

export function LearnScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<TypeFilter>('all');
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDebouncedValue(searchText?.trim() ?? '');
  const isSearchOpen = searchText !== null;
  useAndroidBack(isSearchOpen ? () => setSearchText(null) : undefined);

  const resetFilters = (): void => {
    setFilter('all');
    setSearchText(null);
  };

  const header = (
    <Column>
      <TabHeader
        title={t('common.tabs.Learn')}
        action={
          <IconButton
            icon={isSearchOpen ? 'close' : 'search-outline'}
            label={t(isSearchOpen ? 'learn.closeSearch' : 'learn.openSearch')}
            onPress={() => setSearchText(isSearchOpen ? null : '')}
          />
        }
      />
      {isSearchOpen && (
        <SearchField
          autoFocus
          label={t('learn.searchLabel')}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      <FilterChips
        options={FILTERS.map((value) => ({ value, label: t(`learn.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </Column>
  );

  return (
    <ListScreen header={header}>
      <Feed filter={filter} search={search} onReset={resetFilters} />
    </ListScreen>
  );
}
