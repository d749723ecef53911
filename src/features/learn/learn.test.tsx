import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { markServerReachable } from '@/lib/connectivity';
import { buildPage, mockRefusal, mockRoute, setServerReachable } from '@test/api';
import { buildReel, buildTip } from '@test/factories/content';
import { buildHome } from '@test/factories/home';
import { fillField, goOffline, pressControl, renderApp } from '@test/renderApp';

const TIP = buildTip();
const UPDATE = buildTip({ id: 'update-1', type: 'update', title: 'Now in Mysuru' });
const REEL = buildReel();
const LINKED_REEL = buildReel({
  id: 'reel-2',
  title: 'Wash',
  mediaUrl: 'https://example.com/2.mp4',
});

const queryPlayer = () => screen.queryByTestId('reel-player', { includeHiddenElements: true });
const emitStatus = (status) => act(() => queryPlayer().props.onEvent({ type: 'status', status }));

let listContent;

beforeEach(() => {
  listContent = mockRoute('GET /content', ({ query }) => {
    if (query.search) return [200, buildPage([])];
    return [200, buildPage(query.type === 'reel' ? [REEL, LINKED_REEL] : [TIP, UPDATE])];
  });
  mockRoute('GET /content/tip-1', TIP);
  mockRoute('GET /content/reel-1', REEL);
});

afterEach(() => focusManager.setFocused(undefined));

async function openFeed() {
  await renderApp({ path: 'learn' });
  await screen.findByText('Use soft water');
}

describe('feed', () => {
  it('says when a search has no match', async () => {
    await openFeed();

    await pressControl('Search');
    await fillField('Search reels, tips and updates', 'pigeon');

    expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
    expect(listContent.mock.lastCall[0].query.search).toBe('pigeon');
  });

  it('opens an unread article offline', async () => {
    await openFeed();
    await goOffline();

    await pressControl(/Use soft water/);

    expect(await screen.findByRole('heading', { name: 'Safe water' })).toBeOnTheScreen();
  });

  it('filters the cached feed offline', async () => {
    await openFeed();
    await goOffline();

    await pressControl('Updates', 'radio');

    expect(await screen.findByText('Now in Mysuru')).toBeOnTheScreen();
    expect(screen.queryByText('Use soft water')).toBeNull();
  });

  it('explains that an opened article was unpublished', async () => {
    mockRefusal('GET /content/tip-1', 404, { code: 'content_not_found', message: 'It is gone.' });
    await openFeed();

    await pressControl(/Use soft water/);

    expect(await screen.findByText('It is gone.')).toBeOnTheScreen();
  });

  it('opens the latest tip from Home', async () => {
    mockRoute('GET /home', buildHome({ latestTip: TIP }));
    await renderApp();

    await pressControl(/Use soft water/);

    expect(await screen.findByRole('heading', { name: 'Safe water' })).toBeOnTheScreen();
  });
});

describe('reel', () => {
  beforeEach(async () => {
    await openFeed();
    await pressControl('Play reel: Dust');
  });

  it('plays an uploaded video from the API', () => {
    expect(queryPlayer().props).toMatchObject({
      url: 'https://api.example.com/content-media/video-1',
      isPlaying: true,
    });
  });

  it('plays the next reel after a swipe', () => {
    const { height, width } = Dimensions.get('window');
    const nativeEvent = {
      contentOffset: { x: 0, y: height },
      contentSize: { width, height: height * 2 },
      layoutMeasurement: { width, height },
    };

    fireEvent.scroll(screen.getByRole('heading', { name: 'Dust' }), { nativeEvent });

    expect(queryPlayer().props.url).toBe('https://example.com/2.mp4');
  });

  it('mutes on request', async () => {
    await pressControl('Mute');

    expect(queryPlayer().props.isMuted).toBe(true);
  });

  it('pauses on a tap', async () => {
    await pressControl('Pause');

    expect(queryPlayer().props.isPlaying).toBe(false);
  });

  it('pauses in the background', () => {
    act(() => focusManager.setFocused(false));

    expect(queryPlayer().props.isPlaying).toBe(false);
  });

  it('removes the player when closed', async () => {
    await pressControl('Close');

    expect(queryPlayer()).toBeNull();
  });

  it('fails after 15 seconds of loading', async () => {
    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(screen.getByText('This reel did not play')).toBeOnTheScreen();
  });

  it('starts a new player on Try again', async () => {
    emitStatus('failed');

    await pressControl('Try again');

    expect(queryPlayer().props.isPlaying).toBe(true);
  });

  it('says that it needs a connection', async () => {
    await goOffline();

    expect(screen.getByText(/will play when you reconnect/)).toBeOnTheScreen();
  });

  it('restarts on reconnect after a failure', async () => {
    emitStatus('failed');
    await goOffline();

    setServerReachable(true);
    await act(async () => markServerReachable());

    expect(queryPlayer().props.isPlaying).toBe(true);
  });
});
