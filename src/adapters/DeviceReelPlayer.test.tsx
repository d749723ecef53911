import { fireEvent, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { DeviceReelPlayer } from './DeviceReelPlayer';

const mockPostMessage = jest.fn();
const mockAnswerNavigation = jest.fn();

// Only the native layer is replaced; the library's iOS and Android components run.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: (shouldStart) => mockAnswerNavigation(shouldStart),
}));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').requireNativeComponent('RNCWebView'),
  Commands: { postMessage: (_, message) => mockPostMessage(JSON.parse(message)) },
}));

const PLAYBACK = { url: 'https://example.com/dust.mp4', isPlaying: true, isMuted: false };

const getNativeView = () => screen.UNSAFE_getByType('RNCWebView');
const emitNativeEvent = (name, nativeEvent) =>
  fireEvent(getNativeView(), name, {
    nativeEvent,
    persist: () => {},
    isDefaultPrevented: () => true,
  });
const finishLoading = () => emitNativeEvent('loadingFinish', { url: 'about:blank' });

function renderPlayer(playback = {}) {
  const onEvent = jest.fn();
  render(<DeviceReelPlayer {...PLAYBACK} {...playback} onEvent={onEvent} />);
  return onEvent;
}

it('sends nothing before the page has loaded', () => {
  renderPlayer();

  expect(mockPostMessage).not.toHaveBeenCalled();
});

it('sends the playback state once the page has loaded', () => {
  renderPlayer();

  finishLoading();

  expect(mockPostMessage.mock.calls).toEqual([[PLAYBACK]]);
});

it('sends a change of the playback state', () => {
  const onEvent = renderPlayer();
  finishLoading();

  screen.rerender(<DeviceReelPlayer {...PLAYBACK} isMuted onEvent={onEvent} />);

  expect(mockPostMessage).toHaveBeenLastCalledWith({ ...PLAYBACK, isMuted: true });
});

it('keeps the URL out of the page source', () => {
  renderPlayer({ url: 'https://example.com/"></video><script>alert(1)</script>' });

  expect(screen.UNSAFE_getByType(WebView).props.source.html).not.toContain('example.com');
});

it('allows inline playback without a tap', () => {
  renderPlayer();

  expect(getNativeView().props).toMatchObject({
    allowsInlineMediaPlayback: true,
    mediaPlaybackRequiresUserAction: false,
  });
});

it.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['tel:9876500000', false],
])('answers a navigation to %s with %s', (url, expected) => {
  renderPlayer();

  emitNativeEvent('shouldStartLoadWithRequest', { url, lockIdentifier: 1 });

  expect(mockAnswerNavigation).toHaveBeenCalledWith(expected);
});

it('forwards the events of the page', () => {
  const onEvent = renderPlayer();

  emitNativeEvent('message', { data: '{"type":"status","status":"ready"}' });

  expect(onEvent).toHaveBeenCalledWith({ type: 'status', status: 'ready' });
});

it('reports a failure when the page does not load', () => {
  const onEvent = renderPlayer();

  emitNativeEvent('loadingError', { code: -1 });

  expect(onEvent).toHaveBeenCalledWith({ type: 'status', status: 'failed' });
});
