import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

const MISSING_TITLES = {
  crews: 'This crew isn’t available',
  events: 'This event isn’t available',
  plans: 'This plan is gone',
  posts: 'This post is gone',
  routes: 'This route isn’t available',
  sessions: 'This session is gone',
};

for (const [resource, title] of Object.entries(MISSING_TITLES)) {
  test(`a truncated link to ${resource} says that there is nothing to show`, async ({
    openApp,
  }) => {
    const { page, openLink } = await openApp({ user: await createUser() });

    await openLink(`paceflock://${resource}/4f1c9a2e-77`);

    await expect(page.getByRole('heading', { name: title })).toBeVisible();
  });
}

for (const resource of ['posts', 'sessions']) {
  test(`the ID in a link to ${resource} cannot choose the endpoint`, async ({ openApp }) => {
    const { page, openLink } = await openApp({ user: await createUser() });

    await openLink(`paceflock://${resource}/..%2Fme`);

    await expect(page.getByRole('heading', { name: MISSING_TITLES[resource] })).toBeVisible();
  });
}
