import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { createApp } from '@/createApp';

import { fakePushAdapters } from './fakePush';
import { LoginPicker, testIdentity } from './LoginPicker';

/* eslint-disable @typescript-eslint/no-require-imports -- each module throws on the other platform */
const { platformAdapters } =
  Platform.OS === 'web'
    ? (require('./browser/adapters') as typeof import('./browser/adapters'))
    : (require('./phoneAdapters') as typeof import('./phoneAdapters'));
/* eslint-enable @typescript-eslint/no-require-imports */

const App = createApp({ ...platformAdapters, ...fakePushAdapters, identity: testIdentity });

function DevApp(): ReactNode {
  return (
    <App>
      <LoginPicker />
    </App>
  );
}

registerRootComponent(DevApp);
