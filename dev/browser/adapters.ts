import { deviceLocation } from '@/adapters/deviceLocation';
import type { TokenStore } from '@/adapters/types';

import { buildApiUrl } from '../apiUrl';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserReelPlayer } from './BrowserReelPlayer';
import { browserFiles, browserPhotoPicker } from './files';
import { browserPhotoStore } from './photoStore';
import { SketchMap } from './SketchMap';

const TOKEN_KEY = 'session-token';

const tokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export const platformAdapters = {
  // The end-to-end tests start their own servers, and store the address here.
  apiUrl: localStorage.getItem('dev-api-url') ?? buildApiUrl(window.location.hostname),
  tokenStore,
  location: deviceLocation,
  photoPicker: browserPhotoPicker,
  photoStore: browserPhotoStore,
  files: browserFiles,
  DatePicker: BrowserDatePicker,
  ReelPlayer: BrowserReelPlayer,
  SiteMap: SketchMap,
};
