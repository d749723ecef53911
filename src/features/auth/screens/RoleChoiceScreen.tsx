import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  Button,
  ChoiceCard,
  ListRow,
  Screen,
  SelectionMark,
  StepHeading,
} from '@/shared/components';

import { signOut } from '../account';
import type { AuthScreenProps, SelectableRole } from '../routes';

const ROLES = [
  { role: 'customer', icon: 'home-outline' },
  { role: 'provider', icon: 'construct-outline' },
] as const;

export function RoleChoiceScreen({ navigation }: AuthScreenProps<'RoleChoice'>): ReactNode {
  const { t } = useTranslation();
  const [selectedRole, setSelectedRole] = useState<SelectableRole>('customer');
  return (
    <Screen
      header={<BackHeader title={t('auth.welcome')} onBack={() => void signOut()} />}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => navigation.navigate('ContactDetails', { role: selectedRole })}
        />
      }
    >
      <StepHeading
        step={1}
        stepCount={2}
        title={t('auth.role.title')}
        subtitle={t('auth.role.subtitle')}
      />
      {ROLES.map(({ role, icon }) => (
        <ChoiceCard
          key={role}
          selected={role === selectedRole}
          onPress={() => setSelectedRole(role)}
        >
          <ListRow
            icon={icon}
            tone={role === selectedRole ? 'accent' : 'tint'}
            title={t(`common.roles.${role}`)}
            subtitle={t(`auth.role.${role}`)}
            trailing={<SelectionMark kind="radio" selected={role === selectedRole} />}
          />
        </ChoiceCard>
      ))}
    </Screen>
  );
}
