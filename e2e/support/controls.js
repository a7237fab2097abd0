export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

/** Presses the last button whose name contains `text`, which is a sheet's when one is open. */
export function pressLastButton(page, text) {
  return page.getByRole('button', { name: text }).last().click();
}

/** Presses `name` in the sheet with `title`. */
export function pressInSheet(page, title, name) {
  return pressButton(page.getByRole('dialog', { name: title, exact: true }), name);
}

/** Presses the tile or row of Profile whose name starts with `name`. */
export async function pressProfileItem({ page }, name) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}
