import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TicketResponse } from '@/api/generated';
import { formatPhone, joinParts } from '@/lib/format';
import { callPhone } from '@/lib/links';
import { useSession } from '@/lib/SessionContext';
import { Avatar, Card, IconButton, ListRow, Row, Text } from '@/shared/components';

import { TicketStatusChip } from './TicketStatusChip';

function RequesterRow({ requester }: Pick<TicketResponse, 'requester'>): ReactNode {
  const { t } = useTranslation();
  if (!requester) {
    return <ListRow icon="person-outline" tone="neutral" title={t('support.deletedAccount')} />;
  }
  const { name, phone, role } = requester;
  return (
    <ListRow
      leading={<Avatar name={name} tone="tint" />}
      title={name}
      subtitle={joinParts(t(`common.roles.${role}`), phone && formatPhone(phone))}
      trailing={
        phone && (
          <IconButton
            icon="call-outline"
            label={t('support.detail.callRequester', { name })}
            onPress={() => callPhone(phone)}
          />
        )
      }
    />
  );
}

export function TicketSummary({ ticket }: { ticket: TicketResponse }): ReactNode {
  const isAdmin = useSession().role === 'admin';
  return (
    <Card>
      <Row align="flex-start">
        <Text role="heading" variant="section" fill>
          {ticket.subject}
        </Text>
        <TicketStatusChip status={ticket.status} />
      </Row>
      {isAdmin && <RequesterRow requester={ticket.requester} />}
    </Card>
  );
}
