import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SiteFilter } from '@/api/generated';
import { Button, ChipGroup, OptionSheet, Row, SearchField } from '@/shared/components';

const FILTERS = [undefined, ...Object.values(SiteFilter)];
const SORT_ORDERS = ['name', 'due'] as const;

export interface SiteCriteria {
  search: string;
  sort: (typeof SORT_ORDERS)[number];
  filter: SiteFilter | undefined;
}

interface SiteListControlsProps {
  criteria: SiteCriteria;
  onChange: (criteria: SiteCriteria) => void;
}

export function SiteListControls({ criteria, onChange }: SiteListControlsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSortOpen, setIsSortOpen] = useState(false);
  return (
    <>
      <SearchField
        label={t('sites.search')}
        value={criteria.search}
        onChange={(search) => onChange({ ...criteria, search })}
      />
      <ChipGroup
        label={t('sites.filters.label')}
        options={FILTERS.map((value) => ({ value, label: t(`sites.filters.${value ?? 'all'}`) }))}
        value={criteria.filter}
        onChange={(filter) => onChange({ ...criteria, filter })}
      />
      <Row wrap justify="space-between">
        <Button
          variant="link"
          icon="swap-vertical"
          label={t('sites.sort.current', { order: t(`sites.sort.${criteria.sort}`) })}
          onPress={() => setIsSortOpen(true)}
        />
        <Button
          variant="link"
          icon="document-text-outline"
          label={t('sites.import.openShort')}
          onPress={() => navigation.navigate('SiteImport')}
        />
      </Row>
      {isSortOpen && (
        <OptionSheet
          title={t('sites.sort.title')}
          options={SORT_ORDERS.map((value) => ({ value, label: t(`sites.sort.${value}`) }))}
          value={criteria.sort}
          onSelect={(sort) => onChange({ ...criteria, sort })}
          onClose={() => setIsSortOpen(false)}
        />
      )}
    </>
  );
}
