import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { openSettings } from 'expo-linking';

import { installAdapters } from '@/lib/adapters';
import { queryClient } from '@/lib/queryCache';
import { SessionContext } from '@/lib/SessionContext';
import { API_URL } from '@test/api';

import { PhotoSourceSheet } from './PhotoSourceSheet';
import { UploadImage } from './UploadImage';

describe('PhotoSourceSheet', () => {
  function renderSheet(pickPhoto) {
    installAdapters({ photoPicker: { pickPhoto } });
    render(
      <QueryClientProvider client={queryClient}>
        <PhotoSourceSheet title="Add a photo" onPick={jest.fn()} onClose={jest.fn()} />
      </QueryClientProvider>,
    );
  }

  async function pressButton(name) {
    fireEvent.press(screen.getByRole('button', { name }));
    await act(() => jest.advanceTimersByTimeAsync(1));
  }

  it('leads to the phone’s settings when the camera is denied', async () => {
    renderSheet(async () => ({ status: 'denied' }));

    await pressButton('Take a photo');
    await pressButton('Open phone settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('ignores a second press while a photo is being resized', async () => {
    const pickPhoto = jest.fn(() => new Promise(() => {}));
    renderSheet(pickPhoto);

    await pressButton('Take a photo');
    await pressButton('Take a photo');

    expect(pickPhoto).toHaveBeenCalledTimes(1);
  });
});

describe('UploadImage', () => {
  it('sends the token in a header, and keeps it out of the cache key', () => {
    installAdapters({ apiUrl: API_URL });

    render(
      <SessionContext value={{ token: 'token-1' }}>
        <UploadImage uploadId="upload-1" size="thumbnail" label="Before" />
      </SessionContext>,
    );

    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
      uri: `${API_URL}/uploads/upload-1?size=thumbnail`,
      cacheKey: 'upload-1-thumbnail',
      headers: { Authorization: 'Bearer token-1' },
    });
  });
});
