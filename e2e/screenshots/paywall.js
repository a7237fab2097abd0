import { getButton, pressProfileItem } from '../support/controls';
import { test } from '../support/fixtures';
import { captureQueryStates } from '../support/queryStates';
import { createUser } from '../support/users';

test('offline, offer, pending and active', async ({ openApp, capture }) => {
  const { page, fakes, failEndpoint } = await openApp({ user: await createUser() });
  await fakes.network.setOnline(false);
  await pressProfileItem({ page }, 'Subscription');
  await capture('offline');

  await fakes.network.setOnline(true);
  await getButton(page, 'Go Premium').waitFor();
  await capture('offer');

  const restoreEndpoint = await failEndpoint('POST /subscription/receipts');
  await getButton(page, 'Go Premium').click();
  await page.getByText('Your purchase is saved').waitFor();
  await capture('pending');

  restoreEndpoint();
  await page.getByText('Paid until').waitFor();
  await capture('active');
});

test('loading, error and no products', async ({ openApp, capture }) => {
  await captureQueryStates(
    { openApp, capture },
    {
      user: await createUser(),
      endpoint: 'GET /subscription',
      async openScreen(device) {
        await device.fakes.billing.setOutcome('unavailable');
        await pressProfileItem(device, 'Subscription');
      },
      emptyText: 'Purchases are unavailable',
    },
  );
});
