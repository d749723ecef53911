import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SiteOverview } from '@/api/generated';
import { updateAccount } from '@/features/auth/account';
import { useSites } from '@/features/sites/hooks/useSites';
import { useIsOnline } from '@/lib/connectivity';
import { useSession } from '@/lib/SessionContext';
import type { ScreenProps } from '@/navigation/routes';
import {
  BackHeader,
  Button,
  Card,
  EmptyState,
  ErrorNotice,
  Icon,
  ListRow,
  ListScreen,
  PagedList,
  SectionHeader,
  SwitchRow,
} from '@/shared/components';

import { IntervalSheet } from '../components/IntervalSheet';
import { PermissionStatus } from '../components/PermissionPrompt';

function ReminderSwitch(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const isOnline = useIsOnline();
  const mutation = useMutation({
    mutationFn: (remindersEnabled: boolean) => updateAccount({ remindersEnabled }),
  });
  return (
    <Card>
      <SwitchRow
        title={t('notifications.reminders.switchTitle')}
        subtitle={t(isOnline ? 'notifications.reminders.switchHint' : 'common.offline.action')}
        value={mutation.isPending ? mutation.variables : user.remindersEnabled}
        disabled={!isOnline || mutation.isPending}
        onChange={mutation.mutate}
      />
      <ErrorNotice error={mutation.error} />
    </Card>
  );
}

export function ReminderSettingsScreen({ navigation }: ScreenProps<'ReminderSettings'>): ReactNode {
  const { t } = useTranslation();
  const query = useSites({ sort: 'name' });
  const [editedSite, setEditedSite] = useState<SiteOverview>();
  return (
    <ListScreen header={<BackHeader title={t('notifications.reminders.title')} />}>
      <PagedList
        query={query}
        getKey={(site) => site.id}
        header={
          <>
            <ReminderSwitch />
            <PermissionStatus />
          </>
        }
        renderItem={(site, previousSite) => (
          <>
            {!previousSite && <SectionHeader title={t('notifications.reminders.sitesTitle')} />}
            <Card onPress={() => setEditedSite(site)}>
              <ListRow
                icon="repeat-outline"
                title={site.name}
                subtitle={t('notifications.reminders.interval', {
                  days: site.cleaningIntervalDays,
                })}
                trailing={<Icon name="create-outline" />}
              />
            </Card>
          </>
        )}
        empty={
          <EmptyState
            icon="alarm-outline"
            title={t('notifications.reminders.emptyTitle')}
            message={t('notifications.reminders.emptyMessage')}
          >
            <Button
              icon="add"
              label={t('notifications.reminders.addSite')}
              onPress={() => navigation.navigate('SiteEditor')}
            />
          </EmptyState>
        }
      />
      {editedSite && <IntervalSheet site={editedSite} onClose={() => setEditedSite(undefined)} />}
    </ListScreen>
  );
}
