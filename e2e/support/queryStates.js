import { getButton } from './controls';

/** Captures the loading, error and empty states of the screen that reads `endpoint`. */
export async function captureQueryStates(
  { openApp, capture },
  { user, endpoint, openScreen, emptyText },
) {
  const controls = {};
  const device = await openApp({
    user,
    async beforeLaunch({ failEndpoint, holdEndpoint }) {
      controls.restoreEndpoint = await failEndpoint(endpoint);
      controls.releaseRequests = await holdEndpoint(endpoint);
    },
  });
  await openScreen(device);
  await capture('loading');

  controls.releaseRequests();
  await getButton(device.page, 'Retry').waitFor();
  await capture('error');

  controls.restoreEndpoint();
  await getButton(device.page, 'Retry').click();
  await device.page.getByText(emptyText).waitFor();
  await capture('empty');
}
