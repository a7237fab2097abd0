import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

function sendHealthRequest(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const request = new XMLHttpRequest();
        request.open('GET', `${window.fakePlatform.config.apiUrl}/healthz`);
        request.onload = request.onerror = (event) => resolve(event.type);
        request.send();
      }),
  );
}

test('requests fail only while the phone is offline', async ({ openApp }) => {
  const { page, fakes } = await openApp();

  await fakes.network.setOnline(false);
  expect(await sendHealthRequest(page)).toBe('error');

  await fakes.network.setOnline(true);
  expect(await sendHealthRequest(page)).toBe('load');
});

test('the keychain survives a kill', async ({ openApp }) => {
  const user = await createUser();
  const { fakes, relaunchApp } = await openApp({ user });

  await relaunchApp();

  expect(await fakes.secureStorage.getItem('credentials')).toContain(user.id);
});

test('a wide window runs the app in a phone frame, with controls beside it', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(process.env.E2E_PREVIEW_URL);

  await page.getByLabel('Online').uncheck();

  const [appFrame] = page.mainFrame().childFrames();
  expect(await sendHealthRequest(appFrame)).toBe('error');
});
