import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoSites } from '@/features/sites/components/NoSites';
import { useSites } from '@/features/sites/hooks/useSites';
import { ListScreen, PagedList } from '@/shared/components';

import type { StepProps } from '../draft';
import { SiteOption } from './SiteOption';
import { FlowFooter, FlowHeading, useFlowScreenProps } from './StepLayout';

export function SiteStep({ draft, onChange, onContinue }: StepProps): ReactNode {
  const { t } = useTranslation();
  const sites = useSites();
  const footer = (
    <FlowFooter summary={undefined} disabled={draft.sites.length === 0} onPress={onContinue} />
  );
  return (
    <ListScreen {...useFlowScreenProps()} footer={sites.data?.length ? footer : undefined}>
      <PagedList
        query={sites}
        getKey={(site) => site.id}
        header={<FlowHeading step="site" subtitle={t('bookingFlow.site.subtitle')} />}
        renderItem={(site) => (
          <SiteOption
            site={site}
            kind="radio"
            selected={draft.sites.some(({ id }) => id === site.id)}
            onPress={() => onChange({ sites: [site] })}
          />
        )}
        empty={<NoSites />}
      />
    </ListScreen>
  );
}
