import type { FeatureRoutes } from '@/navigation/routes';

import { AssistantScreen } from './screens/AssistantScreen';

export const assistantRoutes: FeatureRoutes = {
  screens: [
    { name: 'Assistant', component: AssistantScreen, roles: ['customer'], path: 'assistant' },
  ],
};
