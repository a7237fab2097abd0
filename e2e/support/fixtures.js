import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { launchDevice } from './device';
import { captureScreenshots } from './screenshots';

export { expect };

export const test = baseTest.extend({
  hasSystemBars: [false, { option: true }],

  /**
   * `openApp({ user, beforeLaunch })` launches the app, signed out when there is no `user`.
   * The first call uses the test's `page`; each further call is another phone.
   */
  async openApp({ browser, page, hasSystemBars }, provide) {
    const pages = [];
    const pageErrors = [];

    await provide(async (options) => {
      const devicePage = pages.length === 0 ? page : await browser.newPage();
      pages.push(devicePage);
      devicePage.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
      return launchDevice(devicePage, { ...options, hasSystemBars });
    });

    await Promise.all(pages.slice(1).map((devicePage) => devicePage.context().close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  /** `capture(name, { page, settleTimeoutMs })` takes screenshots of the first phone, or `page`. */
  async capture({ page }, provide, testInfo) {
    const feature = path.basename(testInfo.file, '.js');
    await provide((name, options = {}) =>
      captureScreenshots(options.page ?? page, { ...options, feature, name }),
    );
  },
});
