import { screen } from '@testing-library/react-native';

import { buildPage, mockRefusal, mockRoute } from '@test/api';
import { createFakeAdapters } from '@test/fakeAdapters';
import { fillField, goOffline, pressControl, renderApp } from '@test/renderApp';

const POST = {
  id: 'tip-1',
  type: 'tip',
  title: 'Use soft water',
  titleHi: null,
  body: 'Hard water leaves scale.',
  bodyHi: null,
  thumbnailId: null,
  videoId: null,
  videoUrl: null,
  updatedAt: '2027-01-08T04:30:00Z',
  publishedAt: '2027-01-08T04:30:00Z',
};

async function openEditor(path = 'content/edit') {
  mockRoute('GET /admin/content', buildPage([POST]));
  mockRoute('GET /admin/content/tip-1', POST);
  const adapters = createFakeAdapters();
  adapters.files.pickFile.mockResolvedValue({ uri: 'file:///a.mp4', name: 'a.mp4' });
  await renderApp({ path, user: { role: 'admin' }, adapters });
}

async function startReel() {
  await openEditor();
  await pressControl('Reel', 'radio');
  await fillField('Title', 'Dust');
}

it('saves a draft without publishing it', async () => {
  const createContent = mockRoute('POST /admin/content', POST);
  await openEditor();
  await fillField('Title', 'Wash early');
  await fillField('Text', 'Glass is cool then.');

  await pressControl('Save draft');

  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
  expect(createContent.mock.lastCall[0].body).toMatchObject({ isPublished: false });
});

it('requires the text of a tip', async () => {
  await openEditor();
  await fillField('Title', 'Wash early');

  await pressControl('Publish');

  expect(await screen.findByRole('alert')).toHaveTextContent('This is required.');
});

it('refuses a video link that is not https', async () => {
  await startReel();
  await fillField('Or a video link', 'javascript:alert(1)');

  await pressControl('Publish');

  expect(await screen.findByRole('alert')).toHaveTextContent(/starts with https/);
});

it('publishes a reel with its uploaded video', async () => {
  mockRoute('POST /uploads', { id: 'video-1' });
  const createContent = mockRoute('POST /admin/content', POST);
  await startReel();
  await pressControl('Upload an MP4');
  await screen.findByText('Video uploaded');

  await pressControl('Publish');

  await screen.findByText('Published in Learn');
  expect(createContent.mock.lastCall[0].body).toMatchObject({ videoId: 'video-1', videoUrl: null });
});

it('shows why an upload was refused', async () => {
  mockRefusal('POST /uploads', 422, { code: 'video_unreadable', message: 'Not an MP4.' });
  await startReel();

  await pressControl('Upload an MP4');

  expect(await screen.findByRole('alert')).toHaveTextContent('Not an MP4.');
});

it('previews the English text where the Hindi text is empty', async () => {
  await openEditor('content/edit/tip-1');
  await fillField('Hindi title', 'मीठा पानी');

  await pressControl('Preview');
  await pressControl('हिन्दी', 'radio');

  expect(screen.getByRole('heading', { name: 'मीठा पानी' })).toBeOnTheScreen();
  expect(screen.getByText('Hard water leaves scale.')).toBeOnTheScreen();
});

it('unpublishes a post', async () => {
  const updateContent = mockRoute('PUT /admin/content/tip-1', POST);
  await openEditor('content/edit/tip-1');

  await pressControl('Unpublish');

  expect(await screen.findByText('Moved to drafts')).toBeOnTheScreen();
  expect(updateContent.mock.lastCall[0].body).toMatchObject({ isPublished: false });
});

it('deletes a post after a confirmation', async () => {
  mockRoute('DELETE /admin/content/tip-1', () => [204]);
  await openEditor('content/edit/tip-1');

  await pressControl('Delete post');
  await pressControl('Delete');

  expect(await screen.findByText('Post deleted')).toBeOnTheScreen();
});

it('disables Publish offline', async () => {
  await openEditor();

  await goOffline();

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});
