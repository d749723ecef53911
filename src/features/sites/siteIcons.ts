import type { SiteType } from '@/api/generated';
import type { IconName } from '@/shared/components';

export const SITE_ICONS: Record<SiteType, IconName> = {
  residential: 'home-outline',
  commercial: 'storefront-outline',
  institutional: 'school-outline',
  industrial: 'business-outline',
};
