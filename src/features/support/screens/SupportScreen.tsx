import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AssistantCard } from '@/features/assistant/components/AssistantCard';
import { ListScreen, TabHeader } from '@/shared/components';

import { TicketList } from '../components/TicketList';

export function SupportScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListScreen header={<TabHeader title={t('support.title')} />}>
      <TicketList header={<AssistantCard />} />
    </ListScreen>
  );
}
