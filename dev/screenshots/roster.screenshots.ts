import sharp from 'sharp';
import {writeTeamDocuments} from '../../tests/support/adminDatabase';
import {test} from '../../tests/support/browserTest';
import {buildPlayer} from '../../tests/support/factories';
import {
  openTab,
  pressButton,
  waitForText,
} from '../../tests/support/pageActions';
import {createSeasonFixture} from '../../tests/support/seasonFixture';
import {
  createEmptyTeamFixture,
  createTeamFixture,
} from '../../tests/support/teamFixture';
import {buildLargeRoster} from './buildLargeRoster';
import {
  ALL_SIZE_NAMES,
  captureScreen,
  captureSubmitStates,
  failQueries,
  suspendRequests,
} from './captureScreen';

const PORTRAIT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512">
  <rect width="512" height="512" fill="skyblue"/><rect y="300" width="512" height="212" fill="seagreen"/>
  <ellipse cx="256" cy="225" rx="112" ry="135" fill="saddlebrown"/><ellipse cx="256" cy="520" rx="190" ry="180" fill="royalblue"/>
  <rect x="226" y="290" width="60" height="80" rx="30" fill="tan"/><ellipse cx="256" cy="230" rx="82" ry="92" fill="burlywood"/>
  <circle cx="225" cy="222" r="8"/><circle cx="287" cy="222" r="8"/><path d="M224 266q32 36 64 0z" fill="white"/></svg>`;

test('roster of a coach', async ({openApp}) => {
  const {coach, unlinkedFamily, teamId, players} = await createSeasonFixture();
  for (const {id: playerId} of players.slice(1, 3)) {
    await unlinkedFamily.callFunction('requestPlayerLink', {teamId, playerId});
  }
  const page = await openApp({user: coach, teamId});
  await openTab(page, 'Roster');
  await waitForText(page, '2 requests to confirm');
  await captureScreen(page, 'roster', 'coach');

  await page.getByLabel('Search players').fill('xyz');
  await captureScreen(page, 'roster', 'no-match');
  await pressButton(page, 'Clear search');

  await pressButton(page, /^Noor Haddad · Number/);
  await captureScreen(page, 'player-profile', 'coach', ALL_SIZE_NAMES);
  await pressButton(page, 'Link a family member');
  await captureScreen(page, 'player-profile', 'link-family');
});

test('roster of a family without a player', async ({openApp}) => {
  const {unlinkedFamily, teamId} = await createSeasonFixture();
  const page = await openApp({user: unlinkedFamily, teamId});
  await openTab(page, 'Roster');
  await waitForText(page, 'Which player is yours?');
  await captureScreen(page, 'roster', 'unlinked-family');

  await pressButton(page, 'Pick your player');
  await captureScreen(page, 'roster', 'pick-player');

  await pressButton(page, 'Choose Ava Lind');
  await waitForText(page, 'Waiting for a coach');
  await captureScreen(page, 'roster', 'link-requested');
});

test('roster that is not on the device yet', async ({openApp}) => {
  const {coach, teamId} = await createTeamFixture();
  // The queries fail from before the sign-in, so that no roster is cached.
  const page = await openApp();
  await failQueries(page, 'players');
  await page.goto(`/?${new URLSearchParams({email: coach.email, teamId})}`);
  await openTab(page, 'Roster');
  await waitForText(page, 'Try again');
  await captureScreen(page, 'roster', 'error');

  await suspendRequests(page, 'firestore');
  await page.reload();
  await openTab(page, 'Roster');
  await captureScreen(page, 'roster', 'loading');
});

test('empty roster and new player', async ({openApp}) => {
  const {coach, teamId} = await createEmptyTeamFixture();
  const page = await openApp({user: coach, teamId});
  await openTab(page, 'Roster');
  await waitForText(page, 'No players yet.');
  await captureScreen(page, 'roster', 'empty');

  await pressButton(page, 'Add a player');
  await page.getByLabel('Jersey number').fill('123');
  await pressButton(page, 'Save');
  await captureScreen(page, 'player-form', 'invalid');

  await page.getByLabel('First name').fill('Ava');
  await page.getByLabel('Jersey number').fill('12');
  await captureSubmitStates(page, 'player-form');
});

test('large roster with the longest text', async ({openApp}) => {
  const {coach, teamId} = await createEmptyTeamFixture({color: 'maroon'});
  const longText = 'Wolfeschlegelsteinhausen-Bergerdorffburg';
  await writeTeamDocuments(teamId, {
    players: [
      buildPlayer({
        teamId,
        number: 0,
        firstName: longText,
        lastName: longText,
        position: longText,
        familyUserIds: [coach.id],
        isFilmingDeclined: true,
      }),
      ...buildLargeRoster(teamId, 199),
    ],
  });
  const page = await openApp({user: coach, teamId});
  await openTab(page, 'Roster');
  await waitForText(page, '200 players');
  await captureScreen(page, 'roster', 'large-team');
  await pressButton(page, /Number 0 /);
  await captureScreen(page, 'player-profile', 'longest-text');
});

test('player profile of a family', async ({openApp}) => {
  const {family, teamId} = await createSeasonFixture();
  const page = await openApp({user: family, teamId, windowSize: 'phone'});
  await openTab(page, 'Roster');
  await pressButton(page, /^Maya Chen · Number/);
  await waitForText(page, 'Dana Chen (you)');
  await captureScreen(page, 'player-profile', 'default');

  await page.context().setOffline(true);
  await pressButton(page, 'Add photo');
  await captureScreen(page, 'player-profile', 'photo-menu');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  const buffer = await sharp(Buffer.from(PORTRAIT_SVG)).png().toBuffer();
  await (
    await fileChooser
  ).setFiles({name: 'portrait.png', mimeType: 'image/png', buffer});
  await waitForText(page, "Uploads when you're online");
  await captureScreen(page, 'player-profile', 'offline');

  await page.context().setOffline(false);
  await page.getByText(/^Upload/).waitFor({state: 'detached'});
  await captureScreen(page, 'player-profile', 'photo');

  await pressButton(page, 'Back');
  await captureScreen(page, 'roster', 'family');

  await page.context().setOffline(true);
  await captureScreen(page, 'roster', 'offline');
});

test('player who is removed while the profile is open', async ({openApp}) => {
  const {coach, family, teamId, otherPlayer} = await createTeamFixture();
  const page = await openApp({user: family, teamId, windowSize: 'phone'});
  await openTab(page, 'Roster');
  await pressButton(page, /^Noor Haddad · Number/);
  await coach.callFunction('removePlayer', {teamId, playerId: otherPlayer.id});
  await waitForText(page, 'This player has been removed.');
  await captureScreen(page, 'player-profile', 'removed');
});

test('player who is removed while the form is open', async ({openApp}) => {
  const {coach, manager, teamId, otherPlayer} = await createTeamFixture();
  const page = await openApp({user: coach, teamId});
  await openTab(page, 'Roster');
  await pressButton(page, 'Edit player');
  await captureScreen(page, 'player-form', 'edit');

  await manager.callFunction('removePlayer', {
    teamId,
    playerId: otherPlayer.id,
  });
  await waitForText(page, 'This player has been removed.');
  await captureScreen(page, 'player-form', 'removed');
});
