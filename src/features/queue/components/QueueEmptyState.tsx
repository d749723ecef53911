import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/shared/components';

import type { QueueView } from '../hooks/useQueue';

interface QueueEmptyStateProps {
  view: QueueView;
  search: string;
  onShowAll: () => void;
}

export function QueueEmptyState({ view, search, onShowAll }: QueueEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const isAll = view === 'all';
  const showAllButton = !isAll && (
    <Button
      variant="secondary"
      label={t(search ? 'queue.searchAll' : 'queue.showAll')}
      onPress={onShowAll}
    />
  );
  if (search) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('queue.noMatch.title')}
        message={t(isAll ? 'queue.noMatch.anywhere' : 'queue.noMatch.inView', { search })}
      >
        {showAllButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={isAll ? undefined : 'checkmark-done-outline'}
      tone="success"
      title={t(`queue.views.${view}.emptyTitle`)}
      message={t(`queue.views.${view}.emptyMessage`)}
    >
      {showAllButton}
    </EmptyState>
  );
}
