import AxiosMockAdapter from 'axios-mock-adapter';

import { httpClient } from '@/lib/http';

export const API_URL = 'https://api.example.com';

const mockAdapter = new AxiosMockAdapter(httpClient);

const PUBLIC_SETTINGS = {
  contact: { legalName: 'Chamak Solar Care', phone: '9876500000', email: 'help@example.com' },
  slotHours: {
    morningStart: '07:00:00',
    morningEnd: '11:00:00',
    afternoonStart: '15:00:00',
    afternoonEnd: '18:00:00',
  },
};

let handlers = new Map();
let isReachable = true;
let isStalled = false;

/**
 * Answers `route`, such as 'POST /sites', with `reply`: a body, or a function of the request that
 * returns `[status, body]`. Returns a mock function that records each `{ body, query }`.
 */
export function mockRoute(route, reply) {
  const handler = jest.fn(typeof reply === 'function' ? reply : () => [200, reply]);
  handlers.set(route, handler);
  return handler;
}

export function mockRefusal(route, status, error) {
  return mockRoute(route, () => [status, error]);
}

export function setServerReachable(value) {
  isReachable = value;
}

/** Removes every handler. A route that gets no new one never answers. */
export function stallServer() {
  handlers.clear();
  isStalled = true;
}

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}

/** A route without a handler answers 501. */
export function resetApi() {
  handlers = new Map();
  isReachable = true;
  isStalled = false;
  mockRoute('GET /health', { status: 'ok' });
  mockRoute('GET /notifications/unread-count', { count: 0 });
  mockRoute('GET /settings', PUBLIC_SETTINGS);
}

mockAdapter.onAny().reply((config) => {
  if (!isReachable) {
    throw Object.assign(new Error('Network Error'), { isAxiosError: true, config });
  }
  const [path, search] = config.url.slice(API_URL.length).split('?');
  const route = `${config.method.toUpperCase()} ${path}`;
  const handler = handlers.get(route);
  if (!handler && isStalled) return new Promise(() => {});
  if (!handler) return [501, { code: 'not_mocked', message: `${route} is not mocked` }];
  return handler({
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    query: Object.fromEntries(new URLSearchParams(search)),
  });
});
