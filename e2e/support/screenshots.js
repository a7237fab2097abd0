import path from 'node:path';
import { SCREEN_SIZES } from '../../dev/preview/frame/screenSizes';

const OUTPUT_DIRECTORY = 'build/screenshots';

/** Runs in the page. Endless animations, such as a skeleton's, end the wait at `timeoutMs`. */
async function waitUntilSettled({ idleMs, timeoutMs }) {
  const startMs = performance.now();
  let lastMutationMs = startMs;
  let idleFrameCount = 0;
  const observer = new MutationObserver(() => {
    lastMutationMs = performance.now();
    idleFrameCount = 0;
  });
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });

  while (idleFrameCount < 3 || performance.now() - lastMutationMs < idleMs) {
    if (performance.now() - startMs > timeoutMs) break;
    await new Promise(requestAnimationFrame);
    idleFrameCount += 1;
  }
  observer.disconnect();
}

/** Writes `<width>/<feature>/<name>.png` for each screen size, then restores the page's size. */
export async function captureScreenshots(page, { feature, name, settleTimeoutMs = 1500 }) {
  const initialSize = page.viewportSize();
  const { small, medium, large } = SCREEN_SIZES;

  for (const size of [medium, small, large]) {
    await page.setViewportSize(size);
    await page.evaluate(waitUntilSettled, { idleMs: 200, timeoutMs: settleTimeoutMs });
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, String(size.width), feature, `${name}.png`),
      animations: 'disabled',
    });
  }
  await page.setViewportSize(initialSize);
}
