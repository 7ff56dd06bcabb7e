import { expect, type Locator } from '@playwright/test';

import { getButton, openTab } from './rider';

export const getDialog = (phone: Locator, name: string) =>
  phone.getByRole('dialog', { name, exact: true });

export const getSharingBanner = (phone: Locator) =>
  getButton(phone, /^Live sharing: /);

export async function findEvent(phone: Locator, code: string) {
  await openTab(phone, 'Events');
  await phone.getByRole('textbox', { name: 'Event code' }).fill(code);
  await getButton(phone, 'Find event').click();
}

/** Ends on Event Detail, in invite mode. */
export async function joinEvent(phone: Locator, code: string, bib = 214) {
  await findEvent(phone, code);
  await getButton(phone, 'Claim bib').click();
  const dialog = getDialog(phone, 'Claim your bib');
  await dialog.getByRole('textbox', { name: 'Bib number' }).fill(String(bib));
  await getButton(dialog, 'Claim bib').click();
  await expect(dialog).toBeHidden();
}

export async function selectShareMode(
  phone: Locator,
  name: 'Invite only' | 'Team only' | 'Public',
) {
  const radio = phone.getByRole('radio', { name: new RegExp(`^${name}`) });
  await radio.click();
  await expect(radio).toBeChecked();
}

/** Returns the link that the app passes to the share sheet. */
export async function readShareLink(phone: Locator): Promise<string> {
  await getButton(phone, /^Share (new )?link$/).click();
  const sheet = getDialog(phone, 'Share sheet');
  const link = await sheet.getByRole('link').getAttribute('href');
  await getButton(sheet, 'Close').click();
  return link;
}

export async function startEventRide(phone: Locator) {
  await getButton(phone, 'Start event ride').click();
  await expect(getSharingBanner(phone)).toBeVisible();
}

export async function revokeKey(phone: Locator) {
  await getButton(phone, 'Revoke key').click();
  await getButton(phone, 'End all links').click();
}
