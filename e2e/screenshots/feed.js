import { mkdir, writeFile } from 'node:fs/promises';
import { sampleDemoRoute } from '../../dev/data/demoRoutes';
import { getButton } from '../support/controls';
import { createCrewmates, createPost, sendComment } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { uploadSession } from '../support/sessions';
import { createUser, getDemoUser } from '../support/users';

test('feed, comments and post', async ({ openApp, capture }) => {
  const user = await getDemoUser();
  const { page, openLink } = await openApp({ user });
  const card = page.getByRole('article').first();
  await card.hover();
  await capture('feed');

  await card.getByRole('button', { name: /^\d+ comment/ }).click();
  await page.getByRole('listitem').first().waitFor();
  await capture('comments');
  await page
    .getByRole('button', { name: /^Options for the comment/ })
    .first()
    .click();
  await capture('comment-menu');
  await page.keyboard.press('Escape');
  await page.getByText('Report comment').waitFor({ state: 'hidden' });
  await page.keyboard.press('Escape');

  await card.hover();
  await page.mouse.wheel(0, 650);
  await capture('scrolled');

  const { items } = await user.api.get('/feed');
  await openLink(`paceflock://posts/${items[0].id}`);
  await page.getByRole('listitem').first().waitFor();
  await capture('post');
});

test('loading, error and empty', async ({ openApp, capture }) => {
  let releaseFeed;
  let restoreFeed;
  const { page, openLink } = await openApp({
    user: await createUser(),
    async beforeLaunch({ holdEndpoint, failEndpoint }) {
      restoreFeed = await failEndpoint('GET /feed');
      releaseFeed = await holdEndpoint('GET /feed');
    },
  });
  await page.getByRole('progressbar').waitFor();
  await capture('loading', { settleTimeoutMs: 300 });
  releaseFeed();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');
  restoreFeed();
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('Join a crew or record a session').waitFor();
  await capture('empty');
  await openLink(`paceflock://posts/${crypto.randomUUID()}`);
  await page.getByText('This post is gone').waitFor();
  await capture('post-missing');
});

test('long texts, hidden routes and offline', async ({ openApp, capture }) => {
  const [{ lat, lng }] = sampleDemoRoute({ distanceM: 100 });
  const { owner, viewer } = await createCrewmates({
    displayName: 'Maximiliana Featherstonehaugh-Worthingto',
    privacyZone: { lat, lng, radiusM: 400 },
  });
  await createPost(owner, { distanceM: 300, startedAt: Date.now() - 86_400_000 });
  await createPost(owner, {
    durationS: 45_296,
    title: 'The longest and slowest lap of the park that anyone in this crew has ever recorded',
  });
  const session = await uploadSession(viewer, { routeName: 'Two Bridges 5K' });
  const { page, fakes, openLink } = await openApp({ user: viewer });
  await page.getByRole('article').first().waitFor();
  await capture('long-texts');

  await openLink(`paceflock://sessions/${session.id}`);
  await page.getByRole('button', { name: 'Share to feed' }).waitFor();
  await capture('summary');
  await fakes.network.setOnline(false);
  await page.getByRole('button', { name: 'Share to feed' }).click();
  await page.getByRole('button', { name: 'Share without a zone' }).click();
  await page.getByText('Share with your crews?').waitFor();
  await capture('share-private');
  await page.getByRole('button', { name: 'Share with my crews' }).click();
  await getButton(page, 'Back').click();
  await capture('offline');

  await page.getByRole('button', { name: '0 comments' }).last().click();
  await capture('comments-empty');
  await sendComment(page, 'Written in a tunnel, with no signal at all. See you on Saturday!');
  await page
    .getByRole('textbox')
    .fill('A second comment that is long enough to need a second line');
  await capture('comments-offline');
  await page.keyboard.press('Escape');
  await capture('route-hidden');

  await fakes.network.setOnline(true);
  await page.getByText('Waiting to post').waitFor({ state: 'hidden' });
  await createPost(owner, { distanceM: 2000, startedAt: Date.now() - 2 * 86_400_000 });
  await page.getByRole('button', { name: 'New posts' }).waitFor();
  await capture('new-posts');
});

test('share image', async ({ openApp, capture }) => {
  const user = await getDemoUser();
  const { items } = await user.api.get('/sessions');
  const { page, fakes, openLink } = await openApp({ user });
  await openLink(`paceflock://sessions/${items[0].id}`);
  await page.getByRole('button', { name: 'Share as an image' }).click();
  await page.getByRole('button', { name: 'Share image' }).click();
  await expect.poll(() => fakes.share.getLastShare()).not.toBeNull();
  const { file } = await fakes.share.getLastShare();
  await mkdir('build/screenshots', { recursive: true });
  await writeFile('build/screenshots/poster.png', file.uri.split(',')[1], 'base64');
  await capture('poster-cobalt');

  await page.getByRole('radio', { name: 'Daylight' }).click();
  await capture('poster-daylight');
  await page.getByRole('radio', { name: 'Midnight' }).click();
  await page.getByRole('radio', { name: 'Story' }).click();
  await capture('poster-story');
});
