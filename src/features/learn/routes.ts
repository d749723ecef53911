import type { FeatureRoutes } from '@/navigation/routes';

import { ArticleScreen } from './screens/ArticleScreen';
import { ContentEditorScreen } from './screens/ContentEditorScreen';
import { ContentListScreen } from './screens/ContentListScreen';
import { LearnScreen } from './screens/LearnScreen';
import { ReelsScreen } from './screens/ReelsScreen';

export const learnRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Learn',
      component: LearnScreen,
      roles: ['customer'],
      path: 'learn',
      icon: 'play-circle-outline',
      selectedIcon: 'play-circle',
    },
  ],
  screens: [
    {
      name: 'Article',
      component: ArticleScreen,
      roles: ['customer', 'provider', 'admin'],
      path: 'learn/articles/:contentId',
    },
    { name: 'Reels', component: ReelsScreen, roles: ['customer'], path: 'learn/reels/:contentId' },
    { name: 'ContentList', component: ContentListScreen, roles: ['admin'], path: 'content' },
    {
      name: 'ContentEditor',
      component: ContentEditorScreen,
      roles: ['admin'],
      path: 'content/edit/:contentId?',
    },
  ],
};
