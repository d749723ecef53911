/** Drives the app's browser preview. */
import { PHOTO_PATH } from './api';

/** Opens the deep link `path`, with `account` signed in if it has a token. */
export async function openApp(page, { apiUrl, token, user }, path = '/') {
  // Any file of the preview's origin gives access to its storage without starting the app.
  await page.goto('/metadata.json');
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    Object.entries({
      'dev-api-url': apiUrl,
      ...(token && { 'session-token': token, 'session-user': JSON.stringify(user) }),
    }),
  );
  await page.goto(path);
}

/** Presses the last match, which is the one in an open sheet if there is one. */
export async function pressControl(page, name, role = 'button') {
  await page.getByRole(role, { name, exact: true }).last().click();
}

export async function fillField(page, name, text) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Ignores the screens that stay mounted beneath the current one. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

/** Answers the file dialog that the button `name` opens. */
export async function chooseFile(page, name, file = PHOTO_PATH) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, name);
  await (await fileChooser).setFiles(file);
}
