import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SiteOverview } from '@/api/generated';
import { useSites } from '@/features/sites/hooks/useSites';
import { ChoiceRow, PagedList, SearchField, Sheet, Text } from '@/shared/components';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';

interface SiteFilterSheetProps {
  /** Undefined stands for all sites. */
  value: SiteOverview | undefined;
  onSelect: (site: SiteOverview | undefined) => void;
  onClose: () => void;
}

export function SiteFilterSheet({ value, onSelect, onClose }: SiteFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const sites = useSites({ search: useDebouncedValue(search) });
  const selectSite = (site: SiteOverview | undefined): void => {
    onSelect(site);
    onClose();
  };
  return (
    <Sheet containsList title={t('bookings.list.filterTitle')} onClose={onClose}>
      <PagedList
        query={sites}
        getKey={(site) => site.id}
        header={
          <>
            <SearchField label={t('sites.search')} value={search} onChange={setSearch} />
            <ChoiceRow
              label={t('bookings.list.allSites')}
              selected={value === undefined}
              onPress={() => selectSite(undefined)}
            />
          </>
        }
        renderItem={(site) => (
          <ChoiceRow
            label={site.name}
            description={site.address}
            selected={site.id === value?.id}
            onPress={() => selectSite(site)}
          />
        )}
        empty={<Text color="textMuted">{t('bookings.noSiteMatches')}</Text>}
      />
    </Sheet>
  );
}
