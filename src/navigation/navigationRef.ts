import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackParams } from './routes';

/** For navigation from outside a screen. */
export const navigationRef = createNavigationContainerRef<StackParams>();
