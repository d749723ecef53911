import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProviderDetail } from '@/api/generated';
import { useIsOnline } from '@/lib/connectivity';
import { formatTimestamp } from '@/lib/dates';
import { formatNumber } from '@/lib/format';
import { openExternalUrl } from '@/lib/links';
import type { ScreenProps } from '@/navigation/routes';
import {
  Avatar,
  BackHeader,
  Button,
  Card,
  Chip,
  Column,
  DetailSkeleton,
  Divider,
  isNotFound,
  ListRow,
  Notice,
  OfflineHint,
  QueryContent,
  Row,
  Screen,
  SectionHeader,
  StatsCard,
  Text,
  ValueRow,
} from '@/shared/components';

import { ContactRow } from '../components/ContactRow';
import { DecisionSheet, type PendingDecision } from '../components/DecisionSheet';
import { IdDocument } from '../components/IdDocument';
import { ReviewStateChip } from '../components/ReviewStateChip';
import { useProvider, type Decision } from '../hooks/useProviders';
import { getReviewState, type ReviewState } from '../reviewState';

/** The footer's buttons. Revoking is rare, so it sits at the end of the page instead. */
const FOOTER_DECISIONS: Record<ReviewState, Decision[]> = {
  pending: ['reject', 'approve'],
  changed: ['declineChanges', 'approveChanges'],
  rejected: ['approve'],
  verified: [],
};

interface ProviderProps {
  provider: ProviderDetail;
}

function TrackRecord({ provider }: ProviderProps): ReactNode {
  const { t } = useTranslation();
  const activeJobCount = provider.assignedJobCount + provider.startedJobCount;
  const stats = [
    {
      label: t('providers.detail.ratings', { count: provider.ratingCount }),
      value: provider.averageRating?.toFixed(1) ?? '–',
    },
    { label: t('providers.detail.completed'), value: formatNumber(provider.completedJobCount) },
    { label: t('providers.detail.active'), value: formatNumber(activeJobCount) },
  ];
  return <StatsCard stats={stats} />;
}

function RequestedChanges({ provider }: ProviderProps): ReactNode {
  const { t } = useTranslation();
  const { pendingBusinessName, pendingIdDocumentId } = provider;
  return (
    <>
      <Notice tone="warning" message={t('providers.detail.changesHint')} />
      {pendingBusinessName && (
        <Card>
          <ValueRow label={t('providers.detail.currentName')} value={provider.businessName} />
          <ValueRow label={t('providers.detail.newName')} value={pendingBusinessName} />
        </Card>
      )}
      {pendingIdDocumentId && (
        <IdDocument uploadId={pendingIdDocumentId} label={t('providers.detail.newDocument')} />
      )}
    </>
  );
}

function ProviderSections({ provider }: ProviderProps): ReactNode {
  const { t } = useTranslation();
  const state = getReviewState(provider);
  const { reviewNote, pincodes } = provider;
  return (
    <>
      <Card dark>
        <Row gap="lg">
          <Avatar name={provider.businessName} size={60} />
          <Column fill gap="xs" align="flex-start">
            <Text variant="section" color="white">
              {provider.businessName}
            </Text>
            <ReviewStateChip state={state} />
          </Column>
        </Row>
      </Card>
      {reviewNote && <Notice tone="info" message={t('providers.detail.note', { reviewNote })} />}
      {state === 'changed' && <RequestedChanges provider={provider} />}
      {(provider.status === 'verified' || provider.completedJobCount > 0) && (
        <TrackRecord provider={provider} />
      )}
      <Card>
        <ContactRow
          icon="person-outline"
          name={provider.contactName}
          detail={t('providers.detail.contact')}
          phone={provider.phone}
        />
        <ListRow
          icon="mail-outline"
          title={t('providers.detail.email')}
          subtitle={provider.email}
          onPress={() => openExternalUrl(`mailto:${provider.email}`)}
        />
        <Divider />
        <ValueRow
          label={t('providers.detail.experience')}
          value={t('providers.years', { count: provider.experienceYears })}
        />
        <ValueRow
          label={t('providers.detail.submitted')}
          value={formatTimestamp(provider.submittedAt)}
        />
      </Card>
      <IdDocument uploadId={provider.idDocumentId} label={t('providers.detail.document')} />
      <SectionHeader title={t('providers.detail.pincodes', { count: pincodes.length })} />
      <Card>
        <Row wrap gap="sm">
          {pincodes.map((pincode) => (
            <Chip key={pincode} label={pincode} tone="neutral" />
          ))}
        </Row>
      </Card>
    </>
  );
}

export function ProviderDetailScreen({ route }: ScreenProps<'ProviderDetail'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useProvider(route.params.userId);
  const [pendingDecision, setPendingDecision] = useState<PendingDecision>();
  const provider = isNotFound(query.error) ? undefined : query.data;
  const decisions = provider ? FOOTER_DECISIONS[getReviewState(provider)] : [];

  const footer = provider && decisions.length > 0 && (
    <>
      <Row>
        {decisions.map((decision) => (
          <Button
            key={decision}
            fill
            disabled={!isOnline}
            variant={decision === decisions.at(-1) ? 'primary' : 'secondary'}
            label={t(`providers.decisions.${decision}.action`)}
            onPress={() => setPendingDecision({ decision, provider })}
          />
        ))}
      </Row>
      <OfflineHint />
    </>
  );

  return (
    <>
      <Screen
        header={<BackHeader title={t('common.roles.provider')} />}
        footer={footer}
        onRefresh={query.refetch}
      >
        <QueryContent query={query} skeleton={<DetailSkeleton summaryHeight={94} />}>
          {(data) => <ProviderSections provider={data} />}
        </QueryContent>
        {provider?.status === 'verified' && (
          <Button
            variant="dangerLink"
            requiresConnection
            label={t('providers.decisions.revoke.action')}
            onPress={() => setPendingDecision({ decision: 'revoke', provider })}
          />
        )}
      </Screen>
      {pendingDecision && (
        <DecisionSheet {...pendingDecision} onClose={() => setPendingDecision(undefined)} />
      )}
    </>
  );
}
