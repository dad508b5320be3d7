import type {Page} from '@playwright/test';
import {writeTeamDocuments} from '../../tests/support/adminDatabase';
import {expect, test} from '../../tests/support/browserTest';
import {buildCreateTeamRequest} from '../../tests/support/createJoinableTeam';
import {buildMembership} from '../../tests/support/factories';
import {enterText, openTab, pressButton} from '../../tests/support/pageActions';
import {createSeasonFixture} from '../../tests/support/seasonFixture';
import {createEmptyTeamFixture} from '../../tests/support/teamFixture';
import {createApiUser} from '../apiClient';
import {
  captureScreen,
  captureSubmitStates,
  failQueries,
  suspendRequests,
} from './captureScreen';

const LONGEST_TEAM_TEXT = {
  name: 'North Riverside and Eastern Lakeview United Athletic Academy',
  seasonLabel: 'Under-12 Premier League Spring 2027/2028',
};

async function captureSection(page: Page, title: string, stateName: string) {
  await pressButton(page, title);
  await captureScreen(page, 'team-settings', stateName);
}

test('a new team', async ({openApp}) => {
  const user = await createApiUser({
    displayName: 'Sam Rivera',
    isEmailVerified: false,
  });
  const page = await openApp({user});
  await expect(page.getByText('Create or join a team.')).toBeVisible();
  await captureScreen(page, 'team-picker', 'empty');

  await pressButton(page, 'Join a team');
  await enterText(page, 'Invite code', 'HAWK-7M3X');
  await pressButton(page, 'Join team');
  await expect(page.getByText(/No team has this code/)).toBeVisible();
  await captureScreen(page, 'join-team', 'error');
  await pressButton(page, 'Back');

  await pressButton(page, 'Create a team');
  await pressButton(page, 'Create team');
  await captureScreen(page, 'team-form', 'error');
  await enterText(page, 'Team name', 'Lakeside Otters');
  await enterText(page, 'Season', 'Spring 2027');
  await page.getByRole('radio', {name: 'Teal'}).click();
  await captureScreen(page, 'team-form', 'filled');
  await pressButton(page, /^Time zone,/);
  await captureScreen(page, 'team-form', 'time-zone');
  await pressButton(page, 'Close');

  await pressButton(page, 'Create team');
  await expect(page.getByText('Get your team ready')).toBeVisible();
  await captureScreen(page, 'schedule', 'new-team');

  await openTab(page, 'Team settings');
  await pressButton(page, /First make someone else a coach/);
  await captureScreen(page, 'team-settings', 'last-coach');
});

test('joining a team without a response', async ({openApp}) => {
  const page = await openApp({user: await createApiUser()});
  await pressButton(page, 'Join a team');
  await enterText(page, 'Invite code', 'HAWK-7M3X');
  await captureSubmitStates(page, 'join-team', 'Join team');
});

test('team picker', async ({openApp}) => {
  const fixture = await createEmptyTeamFixture();
  const {family} = fixture;
  await createEmptyTeamFixture(
    {...LONGEST_TEAM_TEXT, color: 'maroon', sport: 'basketball'},
    fixture,
  );
  await family.callFunction('createTeam', buildCreateTeamRequest());
  const page = await openApp({user: family});
  await expect(page.getByText('Riverside Hawks')).toBeVisible();
  await captureScreen(page, 'team-picker', 'default');
  await page.context().setOffline(true);
  await captureScreen(page, 'team-picker', 'offline');

  const loadingPage = await openApp();
  await suspendRequests(loadingPage, 'firestore');
  await loadingPage.goto(`/?${new URLSearchParams({email: family.email})}`);
  await expect(loadingPage.getByText('Your teams')).toBeVisible();
  await captureScreen(loadingPage, 'team-picker', 'loading');

  const errorPage = await openApp({user: family});
  await failQueries(errorPage, 'memberships');
  await errorPage.getByRole('button', {name: 'Try again'}).waitFor();
  await captureScreen(errorPage, 'team-picker', 'error');
});

test('team settings of a coach', async ({openApp}) => {
  const {coach, family, teamId} = await createSeasonFixture();
  await writeTeamDocuments(teamId, {
    memberships: [{id: family.id, isEmailVerified: false}],
  });
  const page = await openApp({user: coach, teamId});
  await openTab(page, 'Team settings');
  await captureScreen(page, 'team-settings', 'coach');
  await pressButton(page, 'Delete team');
  await captureScreen(page, 'team-settings', 'confirm-deletion');
  await pressButton(page, 'Close');

  await captureSection(page, 'Team details', 'details');
  await captureSection(page, 'Invite families', 'invite');
  await captureSection(page, 'Features', 'features');
  await captureSection(page, 'Notifications', 'notifications');
  await captureSection(page, 'Members and roles', 'members');

  await pressButton(page, /^Dana Chen/);
  await captureScreen(page, 'team-settings', 'member');
});

test('team settings of a family in a large team', async ({openApp}) => {
  const {family, teamId} = await createEmptyTeamFixture({
    ...LONGEST_TEAM_TEXT,
    color: 'purple',
  });
  await writeTeamDocuments(teamId, {
    memberships: Array.from({length: 394}, (_, index) =>
      buildMembership({
        teamId,
        displayName: `Alexandria Montgomery-Fitzgerald de la Cruz Villanueva ${index}`,
      }),
    ),
  });
  const page = await openApp({user: family, teamId});
  await openTab(page, 'Team settings');
  await captureScreen(page, 'team-settings', 'family');
  await captureSection(page, 'Members and roles', 'large-team');
  await page.context().setOffline(true);
  await captureSection(page, 'Team details', 'offline');
});

test('a manager who is demoted and then removed', async ({openApp}) => {
  const {coach, manager, teamId} = await createEmptyTeamFixture();
  const member = {teamId, userId: manager.id};
  const page = await openApp({user: manager, teamId});
  await openTab(page, 'Team settings');
  await pressButton(page, 'Edit team');
  await captureSubmitStates(page, 'team-form');

  await coach.callFunction('updateMembership', {...member, role: 'family'});
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await captureScreen(page, 'team-form', 'not-permitted');

  await coach.callFunction('removeMember', member);
  await expect(page.getByText('Create or join a team.')).toBeVisible();
  await captureScreen(page, 'team-picker', 'removed');
});

test('a member list that is not loaded', async ({openApp}) => {
  const {family, teamId} = await createEmptyTeamFixture();
  const page = await openApp({user: family, teamId, windowSize: 'phone'});
  await openTab(page, 'Team settings');
  await suspendRequests(page, 'firestore');
  await pressButton(page, 'Members and roles');
  await captureScreen(page, 'team-settings', 'members-loading');

  await page.context().setOffline(true);
  await captureScreen(page, 'team-settings', 'members-offline');
});

test('a member list that cannot load', async ({openApp}) => {
  const {family, teamId} = await createEmptyTeamFixture();
  const page = await openApp({user: family, teamId, windowSize: 'phone'});
  // The user's own memberships, which open the team, are a collection group query.
  await failQueries(page, 'memberships(?!%22%2C%22allDescendants)');
  await openTab(page, 'Team settings');
  await pressButton(page, 'Members and roles');
  await page.getByRole('button', {name: 'Try again'}).waitFor();
  await captureScreen(page, 'team-settings', 'members-error');
});
