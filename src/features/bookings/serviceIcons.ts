import type { ServiceKind } from '@/api/generated';
import type { IconName } from '@/shared/components';

export const SERVICE_ICONS: Record<ServiceKind, IconName> = {
  cleaning: 'water-outline',
  inspection: 'pulse-outline',
  preventive: 'construct-outline',
};
