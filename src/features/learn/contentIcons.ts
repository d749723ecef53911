import type { ContentType } from '@/api/generated';
import type { IconName } from '@/shared/components';

export const CONTENT_ICONS: Record<ContentType, IconName> = {
  reel: 'play-outline',
  tip: 'bulb-outline',
  update: 'megaphone-outline',
};
