import { getRoster, releaseBib } from '@/lib/contracts/organiserCalls';
import { claimBib, getViewerCount } from '@/lib/contracts/riderCalls';
import { callFunction } from '@/lib/firebase/callFunction';

import {
  findEvent,
  getDialog,
  getSharingBanner,
  joinEvent,
  readShareLink,
  revokeKey,
  selectShareMode,
  startEventRide,
} from './eventRider';
import { expect, test } from './fixtures';
import { getButton, getCard, getHeading, openTab, readMetric } from './rider';

test('explains a wrong code and a wrong bib, then joins with a team and leaves', async ({
  phone,
  event,
  browserErrors,
}) => {
  browserErrors.allowRefusal(claimBib);
  await findEvent(phone, 'AB1');
  await expect(phone.getByRole('alert')).toHaveText(
    'An event code has 6 letters or digits.',
  );
  await findEvent(phone, '000000');
  await expect(phone.getByRole('alert')).toHaveText('Event not found');
  await findEvent(phone, `${event.code.toLowerCase()} `);
  await expect(getCard(phone, 'Rest stops')).toContainText(
    'Mill Bridge7.50 km',
  );

  await getButton(phone, 'Claim bib').click();
  const dialog = getDialog(phone, 'Claim your bib');
  await expect(dialog).toContainText('What leaves your phone');
  async function submitBib(text: string) {
    await dialog.getByRole('textbox', { name: 'Bib number' }).fill(text);
    await getButton(dialog, 'Claim bib').click();
  }
  await submitBib('2x');
  await expect(dialog.getByRole('alert')).toContainText('whole number');
  await submitBib('501');
  await expect(dialog.getByRole('alert')).toContainText('from 1 to 500');
  await submitBib(' #0214');
  await expect(phone.getByRole('group', { name: 'Bib 214' })).toBeVisible();

  await phone.getByRole('radio', { name: 'Team only' }).click();
  await phone.getByRole('radio', { name: 'Hilltop Racing' }).click();
  await expect(getCard(phone, 'Event')).toContainText('Hilltop Racing');
  await getButton(phone, 'Change team').click();
  await phone.getByRole('radio', { name: 'Valley Wheelers' }).click();
  await expect(getCard(phone, 'Event')).toContainText('Valley Wheelers');
  expect(await readShareLink(phone)).not.toContain('&k=');
  await selectShareMode(phone, 'Invite only');
  await expect(getButton(phone, 'Share new link')).toBeVisible();
  expect(await readShareLink(phone)).toContain('&k=');

  await getButton(phone, 'Leave event').click();
  await getButton(getDialog(phone, 'Leave this event?'), 'Leave event').click();
  await expect(getButton(phone, 'Claim bib')).toBeVisible();
  await getButton(phone, 'Back').click();
  await expect(getHeading(phone, 'No events yet')).toBeVisible();
});

test('opens and starts a joined event with no signal, and shows a revoke as pending', async ({
  phone,
  simulator,
  event,
}) => {
  await joinEvent(phone, event.code);
  const oldLink = await readShareLink(phone);
  await simulator.setNetwork(false);
  await simulator.killApp();
  await openTab(phone, 'Events');
  await getButton(phone, /bib 214/).click();
  await expect(phone.getByLabel('Map of the course')).toBeVisible();
  await simulator.setPlaybackRate(10);
  await startEventRide(phone);

  const banner = getSharingBanner(phone);
  await expect(banner).toHaveAccessibleName(
    /Not getting through, Invite only, Next stop: \d\.\d\u00a0km/,
  );
  await simulator.setPlaybackRate(1);
  await banner.click();
  await revokeKey(phone);
  await expect(getButton(phone, 'Share link')).toBeDisabled();
  await getButton(phone, 'Done').click();
  await expect(banner).toHaveAccessibleName(/Revoke is pending/);

  await simulator.setNetwork(true);
  await expect(banner).toHaveAccessibleName(/Old link has ended/);
  await banner.click();
  expect(await readShareLink(phone)).not.toBe(oldLink);
  await getButton(phone, 'Done').click();
  await expect(banner).toHaveAccessibleName(
    /Sharing live, Invite only · 0 watching/,
  );
});

test('does not claim to share while the phone has no GPS', async ({
  phone,
  simulator,
  event,
}) => {
  await joinEvent(phone, event.code);
  await simulator.setPlaybackRate(5);
  await startEventRide(phone);
  const banner = getSharingBanner(phone);
  await expect(banner).toHaveAccessibleName(/Sharing live/);
  await simulator.setGpsQuality('none');
  await expect(banner).toHaveAccessibleName(/Waiting for GPS/);
  await simulator.setGpsQuality('good');
  await expect(banner).toHaveAccessibleName(/Sharing live/);
});

test('explains a bib released during the ride, and goes on recording', async ({
  phone,
  simulator,
  event,
  organiser,
  browserErrors,
}) => {
  browserErrors.allowRefusal(getViewerCount);
  browserErrors.allowError(/403.*documents:commit/);
  await joinEvent(phone, event.code);
  await simulator.setPlaybackRate(2);
  await startEventRide(phone);
  const banner = getSharingBanner(phone);
  await expect(banner).toHaveAccessibleName(/Sharing live/);

  const { code } = event;
  const { claims } = await callFunction(organiser.functions, getRoster, {
    code,
  });
  await callFunction(organiser.functions, releaseBib, { code, ...claims[0] });
  await expect(banner).toHaveAccessibleName(
    /Your bib was released, Still recording/,
  );
  const distance = await readMetric(phone, 'Distance');
  await expect
    .poll(() => readMetric(phone, 'Distance'))
    .toBeGreaterThan(distance);
});

test('reports a failure to remove a released bib, then removes it', async ({
  phone,
  simulator,
  event,
  organiser,
  browserErrors,
}) => {
  browserErrors.allowRefusal(getViewerCount);
  await joinEvent(phone, event.code);
  await getButton(phone, 'Back').click();
  const { code } = event;
  const { claims } = await callFunction(organiser.functions, getRoster, {
    code,
  });
  await callFunction(organiser.functions, releaseBib, { code, ...claims[0] });
  await getButton(phone, /bib 214/).click();
  const removeButton = getButton(phone, 'Remove from your events');
  await expect(removeButton).toBeVisible();

  await simulator.setStorageFull(true);
  await removeButton.click();
  const dialog = getDialog(phone, 'The event wasn’t removed');
  await getButton(dialog, 'Close').click();

  await simulator.setStorageFull(false);
  await removeButton.click();
  await expect(getHeading(phone, 'No events yet')).toBeVisible();
});
