import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking, Modal, ScrollView, TextInput } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

import { queryClient } from '@/lib/queryCache';
import { API_URL, buildPage, mockRoute, stallServer } from '@test/api';
import { buildBookingItem } from '@test/factories/bookings';
import { buildTip } from '@test/factories/content';
import { buildHome, buildReminder } from '@test/factories/home';
import { buildSession } from '@test/factories/session';
import { buildSite } from '@test/factories/sites';
import { pressControl, renderApp } from '@test/renderApp';

describe('deep links', () => {
  beforeEach(() => {
    mockRoute('POST /auth/google', buildSession());
    mockRoute('GET /home', buildHome());
    mockRoute('GET /sites', buildPage([buildSite()]));
  });

  it('goes back from the launch link to the tabs', async () => {
    await renderApp({ path: 'sites' });

    await pressControl('Back');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('opens the launch link after the sign-in', async () => {
    await renderApp({ path: 'sites', user: null });

    await pressControl('Continue with Google');

    expect(await screen.findByText('Home rooftop')).toBeOnTheScreen();
  });

  it('opens a link that arrived while signed out', async () => {
    await renderApp({ user: null });

    for (const [, listener] of Linking.addEventListener.mock.calls) {
      listener({ url: 'chamak://sites' });
    }
    await pressControl('Continue with Google');

    expect(await screen.findByText('Home rooftop')).toBeOnTheScreen();
  });

  it('does not reopen the launch link at the next sign-in', async () => {
    await renderApp({ path: 'profile' });
    await pressControl('Sign out');
    await pressControl('Sign out');

    await pressControl('Continue with Google');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('sheets', () => {
  const querySheetTitle = () => screen.queryByRole('heading', { name: 'Language' });
  const dragHandle = (...events) =>
    act(async () => fireGestureHandler(getByGestureTestId('sheet-drag'), events));

  beforeEach(async () => {
    await renderApp({ path: 'profile' });
    await pressControl(/Language/);
  });

  it('closes only the sheet on Android’s back button', () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(querySheetTitle()).toBeNull();
    expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
  });

  it('closes on a tap on the backdrop', async () => {
    await pressControl('Close');

    expect(querySheetTitle()).toBeNull();
  });

  it('hides only the keyboard on a tap on the backdrop while typing', async () => {
    KeyboardController.isVisible.mockReturnValueOnce(true);

    await pressControl('Close');

    expect(KeyboardController.dismiss).toHaveBeenCalled();
    expect(querySheetTitle()).toBeOnTheScreen();
  });

  it('scrolls the focused field into view when the keyboard opens', () => {
    const field = { measureLayout: (_content, onSuccess) => onSuccess(0, 300) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field);
    const [, handleKeyboardShow] = KeyboardEvents.addListener.mock.lastCall;

    handleKeyboardShow();

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 268 });
  });

  it('closes when its handle is dragged down', async () => {
    await dragHandle({ translationY: 120 });

    await waitFor(() => expect(querySheetTitle()).toBeNull());
  });

  it('stays open when the system cancels the drag', async () => {
    await dragHandle(
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY: 120 },
      { state: State.CANCELLED, translationY: 120 },
    );
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(querySheetTitle()).toBeOnTheScreen();
  });
});

describe('speed', () => {
  it('draws all of Home from one response', async () => {
    stallServer();
    const content = { nextBooking: buildBookingItem(), reminders: [buildReminder()] };
    mockRoute('GET /home', buildHome({ ...content, latestTip: buildTip() }));

    await renderApp({ path: 'home' });

    expect(await screen.findByText(/Thu 14 Jan, 7–\u206011 am/)).toBeOnTheScreen();
    expect(screen.getByText('Shop roof')).toBeOnTheScreen();
    expect(screen.getByText('Use soft water')).toBeOnTheScreen();
  });

  it('draws a stale cached screen before the server answers', async () => {
    mockRoute('GET /sites', buildPage([buildSite()]));
    await renderApp({ path: 'sites' });
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('query-cache:user-1')).toContain('Home rooftop'),
    );
    screen.unmount();
    queryClient.clear();
    jest.setSystemTime(new Date('2027-01-11T04:30Z'));
    stallServer();

    await renderApp({ path: 'sites' });

    expect(await screen.findByText('Home rooftop')).toBeOnTheScreen();
  });

  it('mounts only the rows near the viewport of a 5,000-row list', async () => {
    const sites = Array.from({ length: 5_000 }, (_, index) =>
      buildSite({ id: `site-${index}`, name: `School ${index}` }),
    );
    mockRoute('GET /sites', buildPage(sites));

    await renderApp({ path: 'sites' });

    await screen.findByText('School 10');
    expect(screen.getAllByText(/^School \d+$/).length).toBeLessThan(40);
  });

  it('loads a thumbnail in a list row', async () => {
    mockRoute('GET /content', buildPage([buildTip({ thumbUrl: '/content-media/image-1' })]));

    await renderApp({ path: 'learn' });

    await screen.findAllByText('Use soft water');
    const sources = screen.UNSAFE_getAllByType(Image).map((image) => image.props.source);
    expect(new Set(sources)).toEqual(new Set([`${API_URL}/content-media/image-1?size=thumbnail`]));
  });
});
