import { failEndpoint, holdEndpoint } from './endpointInterception';
import { createFakeControls } from './fakeControls';
import { logIn } from './users';

const LAUNCH_TIMEOUT_MS = 60_000;

async function loadApp(page) {
  const crashed = new Promise((_, reject) => page.once('pageerror', reject));
  const rendered = page
    .goto(process.env.E2E_PREVIEW_URL)
    .then(() => page.waitForSelector('#root > *', { timeout: LAUNCH_TIMEOUT_MS }));
  await Promise.race([rendered, crashed]);
}

/** Installs the app on the simulated phone `page`, and launches it. */
export async function launchDevice(page, { user, beforeLaunch, hasSystemBars }) {
  const fakes = createFakeControls(page);
  // Each device signs in by itself, because refresh tokens rotate.
  const credentials = user && { version: 1, ...(await logIn(user)) };
  let isFirstLaunch = true;

  await page.exposeFunction('beforeAppLaunch', async () => {
    if (hasSystemBars) {
      await page.evaluate(() => document.documentElement.classList.add('has-system-bars'));
    }
    if (!isFirstLaunch) return;
    isFirstLaunch = false;
    await fakes.location.setMoving(false);
    if (credentials) await fakes.secureStorage.setItem('credentials', JSON.stringify(credentials));
    await beforeLaunch?.(device);
  });

  const device = {
    page,
    fakes,
    /** Kills the app and launches it again. */
    relaunchApp: () => loadApp(page),
    openLink: (url) => fakes.notifications.openUrl(url),
    holdEndpoint: (endpoint) => holdEndpoint(page, endpoint),
    failEndpoint: (endpoint, failure) => failEndpoint(page, endpoint, failure),
    /** Presses `button` and picks `files`: paths, or `{ name, mimeType, buffer }` objects. */
    async pickFiles(button, files) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
      await fileChooser.setFiles(files);
    },
  };
  await loadApp(page);
  return device;
}
