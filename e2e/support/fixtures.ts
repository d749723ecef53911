import { test as baseTest } from '@playwright/test';

import { createAccount, createVerifiedProvider, signInAccount } from './api';
import { startApiServer, startPreviewServer } from './servers';

export { expect } from '@playwright/test';

function createServerFixture(startServer) {
  const provideUrl = async ({}, use) => {
    const server = await startServer();
    await use(server.url);
    await server.stop();
  };
  return [provideUrl, { scope: 'worker', timeout: 200_000 }];
}

/** The tests of one worker share a server with sample data. `customer` and `provider` are new. */
export const test = baseTest.extend({
  apiUrl: createServerFixture(startApiServer),
  previewUrl: createServerFixture(startPreviewServer),
  baseURL: ({ previewUrl }, use) => use(previewUrl),
  admin: async ({ apiUrl }, use) => use(await signInAccount(apiUrl, 'admin@example.com')),
  customer: async ({ apiUrl }, use) => use(await createAccount(apiUrl)),
  provider: async ({ admin }, use) => use(await createVerifiedProvider(admin)),
});
