import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SiteOverview } from '@/api/generated';
import { NoSites } from '@/features/sites/components/NoSites';
import { useSites } from '@/features/sites/hooks/useSites';
import { formatCapacity } from '@/lib/format';
import {
  Button,
  ChipGroup,
  EmptyState,
  ErrorNotice,
  ListScreen,
  Notice,
  PagedList,
  Row,
  SearchField,
} from '@/shared/components';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';

import { MAX_SITE_COUNT, mergeSites, sumCapacities, type StepProps } from '../draft';
import { SiteOption } from './SiteOption';
import { FlowFooter, FlowHeading, useFlowScreenProps } from './StepLayout';
import { useMatchingSites } from '../hooks/useSiteSelection';

const MIN_SITE_COUNT_FOR_SEARCH = 6;
const FILTERS = [undefined, 'due'] as const;

function AddSiteLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      requiresConnection
      variant="link"
      icon="add"
      label={t('sites.add')}
      onPress={() => navigation.navigate('SiteEditor')}
    />
  );
}

export function SiteStep({ draft, allDue, ...props }: StepProps & { allDue: boolean }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(allDue ? 'due' : undefined);
  const criteria = { filter, search: useDebouncedValue(search).trim() || undefined };
  const listedSites = useSites(criteria);
  // Counts one page at most, which is enough to choose the controls.
  const ownedCount = useSites().data?.length ?? 0;
  const matchingSites = useMatchingSites();
  const selectedIds = new Set(draft.sites.map(({ id }) => id));
  const isAllSelected = listedSites.data?.every(({ id }) => selectedIds.has(id));
  const lastSite = listedSites.hasNextPage ? undefined : listedSites.data?.at(-1);

  const selectSites = (sites: SiteOverview[]): void =>
    props.onChange({ sites: mergeSites(draft.sites, sites) });
  const toggleSite = (site: SiteOverview): void => {
    if (!selectedIds.has(site.id)) selectSites([site]);
    else props.onChange({ sites: draft.sites.filter(({ id }) => id !== site.id) });
  };
  const canClear = selectedIds.size > 0 && (isAllSelected || selectedIds.size === MAX_SITE_COUNT);

  const header = (
    <>
      <FlowHeading
        step="site"
        subtitle={t(ownedCount > 1 ? 'bookingFlow.site.several' : 'bookingFlow.site.subtitle')}
      />
      {ownedCount >= MIN_SITE_COUNT_FOR_SEARCH && (
        <SearchField label={t('sites.search')} value={search} onChange={setSearch} />
      )}
      {(ownedCount > 1 || filter) && (
        <Row wrap justify="space-between" gap="sm">
          <ChipGroup
            label={t('sites.filters.label')}
            options={FILTERS.map((value) => ({
              value,
              label: t(`sites.filters.${value ?? 'all'}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
          {canClear ? (
            <Button
              variant="link"
              label={t('bookingFlow.site.clear')}
              onPress={() => props.onChange({ sites: [] })}
            />
          ) : (
            <Button
              requiresConnection
              variant="link"
              label={t('bookingFlow.site.selectAll')}
              disabled={!listedSites.data?.length}
              loading={matchingSites.isPending}
              onPress={() => matchingSites.mutate(criteria, { onSuccess: selectSites })}
            />
          )}
        </Row>
      )}
    </>
  );
  const summary = {
    caption: formatCapacity(sumCapacities(draft.sites)),
    value: t('bookingFlow.siteCount', { count: selectedIds.size }),
  };
  const footer = (
    <>
      <ErrorNotice error={matchingSites.error} />
      {selectedIds.size === MAX_SITE_COUNT && (
        <Notice tone="info" message={t('bookingFlow.site.limit', { limit: MAX_SITE_COUNT })} />
      )}
      <FlowFooter
        summary={ownedCount > 1 && selectedIds.size > 0 ? summary : undefined}
        disabled={selectedIds.size === 0 || matchingSites.isPending}
        onPress={props.onContinue}
      />
    </>
  );
  const noMatches = (
    <EmptyState
      icon="search-outline"
      title={t(criteria.search ? 'bookingFlow.site.noMatches' : 'bookingFlow.site.noneDue')}
      message={t('bookingFlow.site.noMatchesHint')}
    />
  );

  return (
    <ListScreen {...useFlowScreenProps()} footer={ownedCount > 0 ? footer : undefined}>
      <PagedList
        query={listedSites}
        getKey={(site) => site.id}
        header={header}
        renderItem={(site) => (
          <>
            <SiteOption
              site={site}
              selected={selectedIds.has(site.id)}
              onPress={() => toggleSite(site)}
            />
            {site === lastSite && <AddSiteLink />}
          </>
        )}
        empty={criteria.search || filter ? noMatches : <NoSites />}
      />
    </ListScreen>
  );
}
