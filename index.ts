import { registerRootComponent } from 'expo';

import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { createApp } from '@/createApp';

registerRootComponent(createApp(createDeviceAdapters()));
