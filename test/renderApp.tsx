import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createApp } from '@/createApp';
import { markServerUnreachable } from '@/lib/connectivity';
import { saveSession } from '@/lib/session';

import { mockRoute, setServerReachable } from './api';
import { buildSession } from './factories/session';
import { createFakeAdapters } from './fakeAdapters';

/**
 * Launches the whole app at the deep link `path`, signed in as a user with the fields in `user`.
 * `user: null` stores no session.
 */
export async function renderApp({ path = '', user = {}, adapters = createFakeAdapters() } = {}) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`chamak://${path}`);
  const App = createApp(adapters);
  if (user) {
    const session = buildSession(user);
    mockRoute('POST /auth/refresh', session);
    await saveSession(session);
  }
  render(<App />);
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0));
  return { adapters };
}

/** Presses the last match, which is the one in an open sheet if there is one. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function goOffline() {
  setServerReachable(false);
  await act(async () => markServerUnreachable());
}
