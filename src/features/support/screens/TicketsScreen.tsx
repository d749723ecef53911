import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, ListScreen } from '@/shared/components';

import { TicketList } from '../components/TicketList';

export function TicketsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListScreen header={<BackHeader title={t('support.title')} />}>
      <TicketList />
    </ListScreen>
  );
}
