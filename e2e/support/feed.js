import { createCrew } from './crews';
import { uploadSession } from './sessions';
import { createUser } from './users';

/** Returns two new users who are in one crew. `ownerProfile` takes the fields of `PATCH /me`. */
export async function createCrewmates(ownerProfile) {
  const owner = await createUser({ displayName: 'Amara Okafor', ...ownerProfile });
  const viewer = await createUser({ displayName: 'Jonas Olsen' });
  await createCrew(owner, [viewer]);
  return { owner, viewer };
}

/** Uploads a session with the options of `uploadSession`, shares it, and returns the post. */
export async function createPost(user, options) {
  const session = await uploadSession(user, { visibility: 'crew', ...options });
  return user.api.post('/posts', { sessionId: session.id });
}

export async function sendComment(page, text) {
  await page.getByRole('textbox', { name: 'Add a comment' }).fill(text);
  await page.getByRole('button', { name: 'Send comment' }).click();
}
