import { registerRootComponent } from 'expo';
import { Appearance } from 'react-native';

import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { createApp } from '@/createApp';

// Android ignores the `userInterfaceStyle` of app.config.ts, and would draw dark system dialogs.
Appearance.setColorScheme('light');

registerRootComponent(createApp(createDeviceAdapters()));
