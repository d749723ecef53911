import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingStatus } from '@/api/generated';
import type { Tone } from '@/lib/theme';
import { Chip } from '@/shared/components';

const STATUS_TONES: Record<BookingStatus, Tone> = {
  requested: 'info',
  assigned: 'teal',
  in_progress: 'warning',
  completed: 'success',
  cancelled: 'danger',
};

export function StatusChip({ status }: { status: BookingStatus }): ReactNode {
  const { t } = useTranslation();
  return <Chip label={t(`common.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
