import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AdminContentResponse } from '@/api/generated';
import { formatRelativeDate, toBusinessDate } from '@/lib/dates';
import { getLanguage, selectTranslation } from '@/lib/i18n';
import { spacing } from '@/lib/theme';
import type { ScreenProps } from '@/navigation/routes';
import {
  BackHeader,
  Button,
  Chip,
  Column,
  EmptyState,
  FilterChips,
  ListScreen,
  PagedList,
  Row,
  SearchField,
  Text,
} from '@/shared/components';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';

import { ContentRow } from '../components/ContentRow';
import { useAdminContentList } from '../hooks/useAdminContent';

const FILTERS = ['all', 'published', 'draft'] as const;

function AdminContentRow(props: { content: AdminContentResponse; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { type, title, titleHi, thumbnailId, publishedAt, updatedAt } = props.content;
  return (
    <ContentRow
      type={type}
      title={selectTranslation(getLanguage(), title, titleHi)}
      thumbnailId={thumbnailId}
      onPress={props.onPress}
    >
      <Row wrap gap="sm" style={styles.status}>
        <Chip
          tone={publishedAt ? 'success' : 'neutral'}
          label={t(publishedAt ? 'learn.admin.published' : 'learn.admin.draft')}
        />
        <Text variant="detail" color="textMuted">
          {formatRelativeDate(toBusinessDate(publishedAt ?? updatedAt))}
        </Text>
      </Row>
    </ContentRow>
  );
}

export function ContentListScreen({ navigation }: ScreenProps<'ContentList'>): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useAdminContentList({ status: filter === 'all' ? undefined : filter, search });

  const resetFilters = (): void => {
    setFilter('all');
    setSearchText('');
  };

  const header = (
    <Column>
      <BackHeader title={t('learn.admin.title')} />
      <SearchField label={t('learn.searchLabel')} value={searchText} onChange={setSearchText} />
      <FilterChips
        options={FILTERS.map((value) => ({ value, label: t(`learn.admin.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </Column>
  );
  const footer = (
    <Button
      icon="add"
      label={t('learn.editor.newTitle')}
      onPress={() => navigation.navigate('ContentEditor')}
    />
  );
  const empty =
    search || filter !== 'all' ? (
      <EmptyState
        icon="search-outline"
        title={t('learn.noMatch.title')}
        message={t('learn.noMatch.message')}
      >
        <Button variant="secondary" label={t('learn.showAll')} onPress={resetFilters} />
      </EmptyState>
    ) : (
      <EmptyState title={t('learn.admin.emptyTitle')} message={t('learn.admin.emptyMessage')} />
    );

  return (
    <ListScreen header={header} footer={footer}>
      <PagedList
        query={query}
        getKey={({ id }) => id}
        renderItem={(content) => (
          <AdminContentRow
            content={content}
            onPress={() => navigation.navigate('ContentEditor', { contentId: content.id })}
          />
        )}
        empty={empty}
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({ status: { marginTop: spacing.xs } });
