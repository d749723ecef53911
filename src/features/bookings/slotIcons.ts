import type { Slot } from '@/api/generated';
import type { IconName } from '@/shared/components';

export const SLOT_ICONS: Record<Slot, IconName> = {
  morning: 'partly-sunny-outline',
  afternoon: 'sunny-outline',
};
