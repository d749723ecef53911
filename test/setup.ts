import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { i18n } from '@/lib/i18n';
import { queryClient } from '@/lib/queryCache';
import { useSessionStore } from '@/lib/session';
import { hideToast } from '@/lib/toast';

import { resetApi } from './api';
import { FakeWebSocket } from './FakeWebSocket';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({
  createURL: () => 'chamak://',
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}));
// FlashList's own jestSetup replaces the list with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureScreen = () => ({ x: 0, y: 0, width: 390, height: 2000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureScreen,
    measureFirstChildLayout: measureScreen,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
  };
});

globalThis.WebSocket = FakeWebSocket;
configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(() => {
  // 10:00 on Sunday 10 January 2027 in India.
  jest.useFakeTimers({ now: new Date('2027-01-10T04:30Z') });
  resetApi();
  FakeWebSocket.instances = [];
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
});

afterEach(async () => {
  cleanup();
  queryClient.clear();
  onlineManager.setOnline(true);
  useSessionStore.setState({ session: null });
  hideToast();
  jest.clearAllTimers();
  jest.clearAllMocks();
  await i18n.changeLanguage('en');
  await AsyncStorage.clear();
});
