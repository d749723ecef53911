import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { UnsentReports } from '@/features/report-draft/components/UnsentReports';
import { Button, QueryContent, Screen, TabHeader } from '@/shared/components';

import { ApplicationInvitation } from '../components/ApplicationInvitation';
import { ApplicationStatus } from '../components/ApplicationStatus';
import { JobList } from '../components/JobList';
import { useResumeApplication } from '../hooks/useApplicationBackup';
import { useOwnProfile } from '../hooks/useOwnProfile';

export function JobsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnProfile();
  useResumeApplication();
  if (query.data?.profile?.status === 'verified') return <JobList profile={query.data.profile} />;

  const footer = query.data?.profile === null && (
    <Button
      label={t('jobs.invitation.action')}
      onPress={() => navigation.navigate('ProviderApplication')}
    />
  );
  return (
    <Screen
      header={<TabHeader title={t('common.tabs.Jobs')} action={<NotificationBell />} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {({ profile }) =>
          profile ? <ApplicationStatus profile={profile} /> : <ApplicationInvitation />
        }
      </QueryContent>
      <UnsentReports />
    </Screen>
  );
}
