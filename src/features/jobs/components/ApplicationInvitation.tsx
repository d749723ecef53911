import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ListRow } from '@/shared/components';

const STEPS = [
  { name: 'apply', icon: 'document-text-outline' },
  { name: 'review', icon: 'shield-checkmark-outline' },
  { name: 'work', icon: 'briefcase-outline' },
] as const;

export function ApplicationInvitation(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState title={t('jobs.invitation.title')} message={t('jobs.invitation.message')}>
      <Card>
        {STEPS.map(({ name, icon }) => (
          <ListRow key={name} icon={icon} title={t(`jobs.invitation.${name}`)} />
        ))}
      </Card>
    </EmptyState>
  );
}
