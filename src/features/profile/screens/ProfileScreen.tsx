import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApplicationRow } from '@/features/jobs/components/ApplicationRow';
import { NotificationRows } from '@/features/notifications/components/NotificationRows';
import { SupportRow } from '@/features/support/components/SupportRow';
import { formatPhone, joinParts } from '@/lib/format';
import { useSession } from '@/lib/SessionContext';
import { Avatar, Card, Column, ListRow, Row, Screen, TabHeader, Text } from '@/shared/components';

import { LanguageRow } from '../components/LanguageRow';
import { SignOutRow } from '../components/SignOutRow';
import { SwitchRoleRow } from '../components/SwitchRoleRow';

function IdentityCard(): ReactNode {
  const { t } = useTranslation();
  const { user, role } = useSession();
  return (
    <Card dark>
      <Row gap="lg">
        <Avatar name={user.name} size={60} />
        <Column fill gap="none">
          <Text variant="section" color="white">
            {user.name}
          </Text>
          <Text variant="detail" color="textMutedOnDark">
            {joinParts(
              user.orgName ?? t(`common.roles.${role}`),
              user.phone && formatPhone(user.phone),
            )}
          </Text>
          <Text variant="detail" color="textMutedOnDark" numberOfLines={1}>
            {user.email}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useSession();
  return (
    <Screen header={<TabHeader title={t('profile.title')} />}>
      <IdentityCard />
      <Card>
        <ListRow
          icon="person-outline"
          title={t('profile.editTitle')}
          subtitle={t('profile.editHint')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        {role === 'customer' && (
          <ListRow
            icon="home-outline"
            title={t('sites.title')}
            subtitle={t('profile.sitesHint')}
            onPress={() => navigation.navigate('Sites')}
          />
        )}
        {role === 'provider' && <ApplicationRow />}
        <LanguageRow />
        <NotificationRows />
        {role === 'provider' && <SupportRow />}
      </Card>
      <Card>
        <SwitchRoleRow />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          subtitle={t('privacy.hint')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </Card>
      <Card>
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('privacy.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </Screen>
  );
}
