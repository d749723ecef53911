import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionRequest } from '@/api/generated';
import { formatDate, toBusinessDate } from '@/lib/dates';
import { joinParts } from '@/lib/format';
import { showToast } from '@/lib/toast';
import {
  BackHeader,
  Button,
  Card,
  ConfirmSheet,
  Divider,
  EmptyState,
  ListRow,
  ListScreen,
  Notice,
  PagedList,
  Row,
  Text,
} from '@/shared/components';

import { useDeletionRequests, usePurgeAccount } from '../hooks/useDeletionRequests';

function PurgeSheet({
  request,
  onClose,
}: {
  request: DeletionRequest;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const purge = usePurgeAccount(request.userId, () => {
    showToast(t('manage.deletions.purged'));
    onClose();
  });
  return (
    <ConfirmSheet
      destructive
      title={t('manage.deletions.confirmTitle')}
      message={t('manage.deletions.confirmMessage', {
        account: request.email || t('manage.deletions.unnamed'),
      })}
      confirmLabel={t('manage.deletions.confirm')}
      mutation={purge}
      onConfirm={purge.mutate}
      onClose={onClose}
    >
      <Notice tone="warning" message={t('manage.deletions.invoiceWarning')} />
    </ConfirmSheet>
  );
}

function RequestCard({
  request,
  onPurge,
}: {
  request: DeletionRequest;
  onPurge: () => void;
}): ReactNode {
  const { t } = useTranslation();
  // The purge has already erased the email of an account that waits only for a job to end.
  const account = request.email || t('manage.deletions.unnamed');
  const requestDate = formatDate(toBusinessDate(request.requestedAt), 'short');
  return (
    <Card>
      <ListRow
        title={account}
        subtitle={joinParts(
          t(`common.roles.${request.role}`),
          t('manage.deletions.requestedOn', { date: requestDate }),
        )}
      />
      <Divider />
      <Row>
        <Text variant="detailStrong" color="textSecondary" fill>
          {t('manage.deletions.purgeOn', { date: formatDate(request.purgeDate, 'short') })}
        </Text>
        <Button
          compact
          requiresConnection
          variant="secondary"
          label={t('manage.deletions.purgeNow')}
          accessibilityLabel={`${t('manage.deletions.purgeNow')}: ${account}`}
          onPress={onPurge}
        />
      </Row>
    </Card>
  );
}

export function DeletionRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDeletionRequests();
  const [selectedRequest, setSelectedRequest] = useState<DeletionRequest | null>(null);
  return (
    <ListScreen header={<BackHeader title={t('manage.deletions.title')} />}>
      <PagedList
        query={query}
        getKey={(request) => request.userId}
        renderItem={(request) => (
          <RequestCard request={request} onPurge={() => setSelectedRequest(request)} />
        )}
        header={
          Boolean(query.data?.length) && <Text color="textMuted">{t('manage.deletions.note')}</Text>
        }
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('manage.deletions.emptyTitle')}
            message={t('manage.deletions.emptyMessage')}
          />
        }
      />
      {selectedRequest && (
        <PurgeSheet request={selectedRequest} onClose={() => setSelectedRequest(null)} />
      )}
    </ListScreen>
  );
}
