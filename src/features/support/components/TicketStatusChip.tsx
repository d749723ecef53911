import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TicketStatus } from '@/api/generated';
import type { Tone } from '@/lib/theme';
import { Chip } from '@/shared/components';

const STATUS_TONES: Record<TicketStatus, Tone> = {
  open: 'info',
  answered: 'success',
  closed: 'neutral',
};

export function TicketStatusChip({ status }: { status: TicketStatus }): ReactNode {
  const { t } = useTranslation();
  return <Chip label={t(`support.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
