import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/lib/theme';
import { Chip } from '@/shared/components';

import type { ReviewState } from '../reviewState';

const STATE_TONES: Record<ReviewState, Tone> = {
  pending: 'info',
  changed: 'warning',
  verified: 'success',
  rejected: 'danger',
};

export function ReviewStateChip({ state }: { state: ReviewState }): ReactNode {
  const { t } = useTranslation();
  return <Chip label={t(`providers.states.${state}`)} tone={STATE_TONES[state]} />;
}
