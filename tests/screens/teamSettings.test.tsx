import {fireEvent, waitFor} from '@testing-library/react-native';
import {getTeamPath} from '../../domain/paths';
import {getStreamKeySecretName} from '../../src/services/streaming/savedStreamKey';
import {readDocument, writeTeamDocuments} from '../support/adminDatabase';
import {createJoinableTeam} from '../support/createJoinableTeam';
import {renderApp, setWindowSize} from '../support/renderApp';
import {createEmptyTeamFixture, type MemberName} from '../support/teamFixture';
import type {WindowSizeName} from '../support/windowSizes';

async function openSettings(
  memberName: MemberName,
  windowSize?: WindowSizeName,
) {
  const fixture = await createEmptyTeamFixture();
  const app = await renderApp({
    user: fixture[memberName],
    teamId: fixture.teamId,
    windowSize,
  });
  await app.openTab('Team settings');
  return {...fixture, app};
}

test('a family member is not offered the staff settings', async () => {
  const {app} = await openSettings('family');

  await app.findByText('Leave team');

  expect(
    app.queryAllByText(
      /^(Features|Destinations|Reported messages|Delete team)$/,
    ),
  ).toHaveLength(0);
});

test('Share invite passes the code and its link to the share sheet', async () => {
  const {app} = await openSettings('coach');
  await app.pressControl('Invite families');

  await app.pressControl('Share invite');

  expect(app.services.externalApps.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/HAWK-7M3X.*fieldlight:\/\/join\/HAWK7M3X/s),
  );
});

test('a manager changes the colour, time zone and period count', async () => {
  const {app, teamId} = await openSettings('manager');
  await app.pressControl('Team details');
  await app.pressControl('Edit team');

  await app.pressControl('Maroon', 'radio');
  await app.pressControl('More periods');
  await app.pressControl(/^Time zone,/);
  await app.enterText('Search for a city', 'new y');
  await app.pressControl(/^New York/);
  await app.pressControl('Save');

  await app.findByText('Team saved');
  expect(await readDocument(getTeamPath(teamId))).toMatchObject({
    color: 'maroon',
    periodsPerGame: 3,
    timeZone: 'America/New_York',
  });
});

test("saving the team keeps another person's change to a different field", async () => {
  const {app, coach, teamId} = await openSettings('manager');
  await app.pressControl('Team details');
  await app.pressControl('Edit team');
  await app.pressControl('Maroon', 'radio');
  await coach.callFunction('updateTeam', {teamId, name: 'Riverside Falcons'});

  await app.pressControl('Save');

  await app.findByText('Team saved');
  expect(await readDocument(getTeamPath(teamId))).toMatchObject({
    name: 'Riverside Falcons',
    color: 'maroon',
  });
});

describe('a section that is open when a tablet turns to portrait', () => {
  async function searchMembersAndRotate() {
    const {app} = await openSettings('family', 'tablet');
    await app.pressControl('Members and roles');
    await app.enterText('Search members', 'dana');
    setWindowSize('tabletPortrait');
    await app.findByLabelText('Back');
    return app;
  }

  test('keeps its typed text', async () => {
    const app = await searchMembersAndRotate();

    expect(app.getByLabelText('Search members')).toHaveDisplayValue('dana');
  });

  test('leads back to the menu', async () => {
    const app = await searchMembersAndRotate();

    await app.pressControl('Back');

    expect(await app.findByText('Leave team')).toBeOnTheScreen();
  });
});

test('a coach sees who cannot be reached by e-mail', async () => {
  const {app, teamId, family} = await openSettings('coach');
  await writeTeamDocuments(teamId, {
    memberships: [{id: family.id, isEmailVerified: false}],
  });

  await app.pressControl('Members and roles');

  expect(await app.findByRole('button', {name: /No e-mail/})).toHaveTextContent(
    /Dana Chen/,
  );
});

test('making a member a manager turns on their flags', async () => {
  const {app} = await openSettings('coach');
  await app.pressControl('Members and roles');
  await app.pressControl(/Dana Chen/);

  await app.pressControl('Manager', 'radio');

  expect(await app.findAllByRole('switch', {checked: true})).toHaveLength(2);
});

test('a switch moves back when saving fails', async () => {
  const {app} = await openSettings('coach');
  await app.pressControl('Features');
  app.device.setAirplaneMode(true);

  fireEvent(
    await app.findByRole('switch', {name: 'Team chat'}),
    'valueChange',
    false,
  );

  await app.findByText('Internet connection required.');
  expect(app.getByRole('switch', {name: 'Team chat'})).toBeChecked();
});

test("removing a member closes the team on that member's device and clears it", async () => {
  const {app, family, teamId} = await openSettings('coach');
  const familyApp = await renderApp({user: family, teamId});
  await familyApp.findByText('No events yet.');
  await app.pressControl('Members and roles');
  await app.pressControl(/Dana Chen/);

  await app.pressControl('Remove from team');
  await app.pressControl('Remove');

  await familyApp.findByText('Create or join a team.');
  await waitFor(async () =>
    expect((await familyApp.device.storage.getAllKeys()).join()).not.toContain(
      teamId,
    ),
  );
});

test("a demotion closes the member's open staff screen", async () => {
  const {app, coach, manager, teamId} = await openSettings('manager');
  await app.pressControl('Features');
  await app.findByRole('switch', {name: 'Team chat'});

  await coach.callFunction('updateMembership', {
    teamId,
    userId: manager.id,
    role: 'family',
  });

  await app.waitForTextRemoval('Team chat');
});

test('leaving the team returns to the Team picker', async () => {
  const {app} = await openSettings('family');

  await app.pressControl('Leave team');
  await app.pressControl('Leave');

  expect(await app.findByText('Create or join a team.')).toBeOnTheScreen();
});

test('Leave team takes the only coach to Members and roles', async () => {
  const {coach, teamId} = await createJoinableTeam();
  const app = await renderApp({user: coach, teamId});
  await app.openTab('Team settings');

  await app.pressControl(/First make someone else a coach/);
  await app.pressControl('Choose a coach');

  expect(await app.findByText('Coaches · 1')).toBeOnTheScreen();
});

test("leaving the team removes only that team's saved stream keys", async () => {
  const {app, broadcaster, teamId} = await openSettings('broadcaster');
  const {secretStorage} = app.device;
  const teamKeyName = getStreamKeySecretName({teamId, id: 'page'});
  const otherKeyName = getStreamKeySecretName({teamId: 'other', id: 'page'});
  await secretStorage.setSecret(broadcaster.id, teamKeyName, 'key');
  await secretStorage.setSecret(broadcaster.id, otherKeyName, 'key');

  await app.pressControl('Leave team');
  await app.pressControl('Leave');

  await app.findByText('Create or join a team.');
  expect(await secretStorage.getSecret(broadcaster.id, teamKeyName)).toBeNull();
  expect(await secretStorage.getSecret(broadcaster.id, otherKeyName)).toBe(
    'key',
  );
});

test('a coach deletes the team after typing the confirmation word', async () => {
  const {app, teamId} = await openSettings('coach');
  await app.pressControl('Delete team');

  await app.enterText('Type DELETE to confirm', 'delete');
  await app.pressControl('Delete for everyone');

  await app.findByText('Create or join a team.');
  expect(await readDocument(getTeamPath(teamId))).toBeUndefined();
});

test.each([
  {buttonNames: ['Add your players'], expectedText: 'No players yet.'},
  {
    buttonNames: ['Add the schedule', 'Add a game or practice'],
    expectedText: 'Opponent',
  },
  {buttonNames: ['Invite the families'], expectedText: 'HAWK-7M3X'},
])(
  "the new team's checklist leads through $buttonNames to $expectedText",
  async ({buttonNames, expectedText}) => {
    const {coach, teamId} = await createEmptyTeamFixture();
    const app = await renderApp({user: coach, teamId});

    for (const buttonName of buttonNames) {
      await app.pressControl(buttonName);
    }

    expect(await app.findByText(expectedText)).toBeOnTheScreen();
  },
);
