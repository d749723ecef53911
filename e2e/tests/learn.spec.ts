import { chooseFile, fillField, getVisibleText, openApp, pressControl } from '../support/app';
import { expect, test } from '../support/fixtures';

const VIDEO_PATH = 'server/dev/sample_data/learn_media/wash.mp4';

const getVideo = (page) => page.frameLocator('iframe').locator('video');

async function expectPlayingVideo(page) {
  const readTime = () => getVideo(page).evaluate((video) => video.videoWidth && video.currentTime);
  await expect.poll(readTime).toBeGreaterThan(0.5);
}

test('a customer reads a tip as soon as the admin publishes it', async ({
  page,
  browser,
  admin,
  customer,
}) => {
  const customerPage = await (await browser.newContext()).newPage();
  await openApp(customerPage, customer, '/learn');
  await expect(customerPage.getByRole('heading', { name: 'Latest' })).toBeVisible();
  await openApp(page, admin, '/content');

  await pressControl(page, 'New post');
  await fillField(page, 'Title', 'Clear leaves after a storm');
  await fillField(page, 'Text', '# Where to look\n- The lower edge\n<img src=x onerror=alert(1)>');
  await pressControl(page, 'Publish');
  await customerPage.getByRole('button', { name: 'Clear leaves after a storm' }).click();

  await expect(customerPage.getByRole('heading', { name: 'Where to look' })).toBeVisible();
  await expect(getVisibleText(customerPage, '<img src=x onerror=alert(1)>')).toBeVisible();
  await customerPage.context().close();
});

test('a reel plays, and a swipe plays the next one', async ({ page, customer }) => {
  await openApp(page, customer, '/learn');
  await pressControl(page, 'Play reel: What dust costs you in a month');
  await expectPlayingVideo(page);
  const firstUrl = await getVideo(page).getAttribute('src');

  await page.mouse.wheel(0, 844);

  await expect(getVideo(page)).not.toHaveAttribute('src', firstUrl);
  await expectPlayingVideo(page);
});

test('the admin previews an uploaded video before saving it', async ({ page, admin }) => {
  await openApp(page, admin, '/content/edit');
  await pressControl(page, 'Reel', 'radio');
  await chooseFile(page, 'Upload an MP4', VIDEO_PATH);
  await expect(page.getByText('Video uploaded')).toBeVisible();

  await pressControl(page, 'Preview');

  await expectPlayingVideo(page);
});
