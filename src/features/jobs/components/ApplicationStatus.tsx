import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProviderProfileResponse } from '@/api/generated';
import { PermissionPrompt } from '@/features/notifications/components/PermissionPrompt';
import { formatTimestamp } from '@/lib/dates';
import {
  Button,
  Card,
  Chip,
  Divider,
  EmptyState,
  Notice,
  Row,
  Text,
  ValueRow,
} from '@/shared/components';

/** Replaces the jobs while an application is pending or rejected. */
export function ApplicationStatus({ profile }: { profile: ProviderProfileResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRejected = profile.status === 'rejected';
  const stage = isRejected ? 'rejected' : 'pending';
  const tone = isRejected ? 'danger' : 'warning';
  return (
    <EmptyState
      icon={isRejected ? 'close-circle-outline' : 'hourglass-outline'}
      tone={tone}
      title={t(`jobs.stages.${stage}.title`)}
      message={t(`jobs.stages.${stage}.message`)}
    >
      <Card>
        <Row>
          <Text variant="bodyStrong" fill>
            {profile.businessName}
          </Text>
          <Chip tone={tone} label={t(`jobs.stages.${stage}.label`)} />
        </Row>
        <Divider />
        {isRejected && profile.reviewNote ? (
          <Notice
            tone="warning"
            message={t('jobs.application.reviewNote', { note: profile.reviewNote })}
          />
        ) : null}
        <ValueRow
          label={t('jobs.application.sentAt')}
          value={formatTimestamp(profile.submittedAt)}
        />
        <ValueRow
          label={t('jobs.application.serviceArea')}
          value={t('jobs.application.pincodeCount', { count: profile.pincodes.length })}
        />
      </Card>
      {!isRejected && <PermissionPrompt />}
      <Button
        variant={isRejected ? 'primary' : 'secondary'}
        label={t(`jobs.stages.${stage}.action`)}
        onPress={() => navigation.navigate('ProviderApplication')}
      />
    </EmptyState>
  );
}
