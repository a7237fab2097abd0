import { pressInSheet } from './controls';

/** Creates a private crew that `owner` owns and `members` have joined. */
export async function createCrew(owner, members = [], fields = {}) {
  const crew = await owner.api.post('/crews', { name: 'Hill Chasers', ...fields });
  for (const member of members) {
    await member.api.post('/crews/join', { inviteCode: crew.inviteCode });
  }
  return crew;
}

export async function openCrewsPane({ page }) {
  await page.getByRole('tab', { name: 'Explore' }).click();
}

export async function openCrew({ openLink }, crew) {
  await openLink(`paceflock://crews/${crew.id}`);
}

export async function chooseCrewAction(page, crew, name) {
  await page.getByRole('button', { name: 'More options' }).click();
  await pressInSheet(page, crew.name, name);
}
