import { sampleDemoRoute } from '../dev/data/demoRoutes';
import { getButton } from './support/controls';
import { createCrewmates, createPost, sendComment } from './support/feed';
import { expect, test } from './support/fixtures';
import { uploadSession } from './support/sessions';

const HOUR_MS = 3_600_000;
const [{ lat, lng }] = sampleDemoRoute({ distanceM: 100 });
const HOME_ZONE = { lat, lng, radiusM: 400 };

/** The query cache is written to storage at most once a second. */
function waitUntilStored(page, text) {
  return page.waitForFunction(
    (expected) => Object.values(localStorage).join().includes(expected),
    text,
  );
}

test('a cheer and a comment raise the counts to 1 and 1, and the owner gets a push @acceptance', async ({
  openApp,
}) => {
  const { owner, viewer } = await createCrewmates();
  await createPost(owner, { distanceM: 3000, title: 'Easy bridges' });
  const ownerPhone = await openApp({ user: owner });
  await expect(getButton(ownerPhone.page, 'Cheer, 0 cheers')).toBeVisible();
  const { page } = await openApp({ user: viewer });

  await getButton(page, 'Cheer, 0 cheers').click();
  await expect(getButton(page, 'Take back cheer, 1 cheer')).toBeVisible();
  await getButton(page, '0 comments').click();
  await sendComment(page, 'Strong finish!');

  await expect(page.getByRole('listitem')).toContainText('Just now');
  await expect(getButton(ownerPhone.page, 'Cheer, 1 cheer')).toBeVisible();
  await expect(getButton(ownerPhone.page, '1 comment')).toBeVisible();
  const { notifications } = ownerPhone.fakes;
  await expect
    .poll(async () => (await notifications.listDisplayed()).map(({ title }) => title).sort())
    .toEqual(['Jonas Olsen cheered your run', 'Jonas Olsen commented on your run']);

  const [push] = await notifications.listDisplayed();
  await notifications.openNotification(push.id);
  await expect(ownerPhone.page.getByRole('listitem')).toContainText('Strong finish!');
});

test('a private session shared offline reaches a crewmate after reconnecting', async ({
  openApp,
}) => {
  const { owner, viewer } = await createCrewmates();
  const session = await uploadSession(owner, { distanceM: 3000, title: 'Easy bridges' });
  const viewerPhone = await openApp({ user: viewer });
  await expect(viewerPhone.page.getByText('Join a crew or record a session')).toBeVisible();
  const { page, fakes, openLink } = await openApp({ user: owner });
  await openLink(`paceflock://sessions/${session.id}`);
  await getButton(page, 'Share to feed').waitFor();
  await fakes.network.setOnline(false);

  await getButton(page, 'Share to feed').click();
  await getButton(page, 'Share without a zone').click();
  await getButton(page, 'Share with my crews').click();
  await expect(getButton(page, 'Waiting to post')).toBeVisible();
  await fakes.network.setOnline(true);

  await expect(getButton(page, 'Shared · View post')).toBeVisible();
  await expect(viewerPhone.page.getByRole('article')).toContainText('Easy bridges');
});

test('an offline cheer and comment survive a restart and are then sent', async ({ openApp }) => {
  const { owner, viewer } = await createCrewmates();
  const post = await createPost(owner, { distanceM: 3000 });
  const { page, fakes, relaunchApp } = await openApp({ user: viewer });
  await waitUntilStored(page, post.id);
  await fakes.network.setOnline(false);

  await getButton(page, 'Cheer, 0 cheers').click({ clickCount: 3 });
  await getButton(page, '0 comments').click();
  await sendComment(page, 'From the tunnel');
  await expect(page.getByRole('listitem')).toContainText('Waiting to send');
  await relaunchApp();
  await expect(getButton(page, 'Take back cheer, 1 cheer')).toBeVisible();
  await fakes.network.setOnline(true);

  await expect
    .poll(() => owner.api.get(`/posts/${post.id}`))
    .toMatchObject({ cheerCount: 1, commentCount: 1 });
  await expect(getButton(page, '1 comment')).toBeVisible();
});

test('the last 50 posts can be read offline without having scrolled to them', async ({
  openApp,
}) => {
  const { owner, viewer } = await createCrewmates();
  for (let number = 1; number <= 50; number += 1) {
    const startedAt = Date.now() - (60 - number) * HOUR_MS;
    await createPost(owner, { distanceM: 100, startedAt, title: `Run number ${number}.` });
  }
  const { page, fakes, relaunchApp } = await openApp({ user: viewer });
  await waitUntilStored(page, 'Run number 1.');
  await fakes.network.setOnline(false);

  await relaunchApp();

  await page.getByText('Run number 50.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(page.getByText('Run number 1.')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test("the owner deletes another user's comment", async ({ openApp }) => {
  const { owner, viewer } = await createCrewmates();
  const post = await createPost(owner, { distanceM: 3000 });
  await viewer.api.post(`/posts/${post.id}/comments`, { text: 'Too slow' });
  const { page, openLink } = await openApp({ user: owner });
  await openLink(`paceflock://posts/${post.id}`);

  for (const name of ['Options for the comment by Jonas Olsen', 'Delete comment', 'Delete']) {
    await getButton(page, name).click();
  }
  await expect(page.getByText('No comments yet')).toBeVisible();
  await expect.poll(() => viewer.api.get(`/posts/${post.id}`)).toMatchObject({ commentCount: 0 });
});

test('the owner removes a post from the feed', async ({ openApp }) => {
  const { owner, viewer } = await createCrewmates();
  const post = await createPost(owner, { distanceM: 3000 });
  const { page, openLink } = await openApp({ user: owner });
  await openLink(`paceflock://posts/${post.id}`);

  for (const name of ['Post options', 'Remove from feed', 'Remove post']) {
    await getButton(page, name).click();
  }
  await expect(page.getByText('This post is gone')).toBeVisible();
  await expect.poll(() => viewer.api.get('/feed')).toMatchObject({ items: [] });
});

test("blocking from a post's menu removes that user's posts", async ({ openApp }) => {
  const { owner, viewer } = await createCrewmates();
  await createPost(owner, { distanceM: 3000 });
  const { page } = await openApp({ user: viewer });

  for (const name of ['Post options', 'Block Amara Okafor', 'Block']) {
    await getButton(page, name).click();
  }

  await expect(page.getByText('Join a crew or record a session')).toBeVisible();
});

test('a card opens the read-only summary', async ({ openApp }) => {
  const { owner, viewer } = await createCrewmates();
  await createPost(owner, { distanceM: 3000, title: 'Easy bridges' });
  const { page } = await openApp({ user: viewer });

  await page.getByRole('button', { name: 'Easy bridges' }).click();
  await expect(page.getByText('Splits')).toBeVisible();
  await expect(getButton(page, 'Edit title')).toBeHidden();
});

test("a card's name opens the athlete", async ({ openApp }) => {
  const { owner, viewer } = await createCrewmates();
  await createPost(owner, { distanceM: 3000 });
  const { page } = await openApp({ user: viewer });

  await page.getByRole('button', { name: 'Amara Okafor' }).click();
  await expect(page.getByRole('heading', { name: 'Amara Okafor' })).toBeVisible();
});

test('closing the comments keeps what was typed', async ({ openApp }) => {
  const { owner, viewer } = await createCrewmates();
  await createPost(owner, { distanceM: 3000 });
  const { page } = await openApp({ user: viewer });
  const input = page.getByRole('textbox', { name: 'Add a comment' });
  await getButton(page, '0 comments').click();
  await input.fill('Half a thought');

  await page.keyboard.press('Escape');
  await expect(input).toBeHidden();
  await getButton(page, '0 comments').click();

  await expect(input).toHaveValue('Half a thought');
});

test("a zone added later changes the card on a crewmate's open feed", async ({ openApp }) => {
  const { owner, viewer } = await createCrewmates();
  await createPost(owner, { distanceM: 4120 });
  const { page } = await openApp({ user: viewer });
  await expect(page.getByRole('article')).toContainText('4.12');

  await owner.api.patch('/me', { privacyZone: HOME_ZONE });

  await expect(page.getByRole('article')).toContainText('Partly hidden');
  await expect(page.getByRole('article')).not.toContainText('4.12');
});

test('a shared image has the figures that others see, at 1080 by 1350 pixels', async ({
  openApp,
}) => {
  const { owner } = await createCrewmates({ privacyZone: HOME_ZONE });
  const session = await uploadSession(owner, { distanceM: 4120 });
  const { page, fakes, openLink } = await openApp({ user: owner });
  await openLink(`paceflock://sessions/${session.id}`);

  await getButton(page, 'Share as an image').click();
  await expect(page.getByRole('img', { name: 'Preview of the image' })).toContainText('km4.0Time');
  await getButton(page, 'Share image').click();

  await expect.poll(() => fakes.share.getLastShare()).not.toBeNull();
  const { file } = await fakes.share.getLastShare();
  const png = Buffer.from(file.uri.split(',')[1], 'base64');
  expect({ width: png.readUInt32BE(16), height: png.readUInt32BE(20) }).toEqual({
    width: 1080,
    height: 1350,
  });
});

test('no image is made offline for a user who has a zone', async ({ openApp }) => {
  const { owner } = await createCrewmates({ privacyZone: HOME_ZONE });
  const session = await uploadSession(owner, { distanceM: 4120 });
  const { page, fakes, openLink } = await openApp({ user: owner });
  await openLink(`paceflock://sessions/${session.id}`);
  await getButton(page, 'Share as an image').waitFor();
  await fakes.network.setOnline(false);

  await getButton(page, 'Share as an image').click();

  await expect(page.getByText('This needs a connection')).toBeVisible();
  await expect(getButton(page, 'Share image')).toBeHidden();
});
