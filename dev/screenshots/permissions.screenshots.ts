import {writeTeamDocuments} from '../../tests/support/adminDatabase';
import {test} from '../../tests/support/browserTest';
import {
  openTab,
  pressButton,
  waitForText,
} from '../../tests/support/pageActions';
import {createTeamFixture} from '../../tests/support/teamFixture';
import {captureScreen} from './captureScreen';

const STAFF_SCREENS: [
  screenName: string,
  tabName: string,
  buttonNames: string[],
][] = [
  ['availability-grid', 'Schedule', ['More options', 'Availability grid']],
  ['destinations', 'Schedule', ['Go live', 'Connect a destination']],
  ['import', 'Roster', ['Import a roster']],
  ['player-form', 'Roster', ['Edit player']],
  ['announcement-form', 'Chat', ['Announce']],
  ['review-and-publish', 'Watch', ['Review and publish']],
  ['add-video', 'Watch', ['Review and publish', 'Add a video']],
];

for (const [screenName, tabName, buttonNames] of STAFF_SCREENS) {
  test(`${screenName} after the manager is demoted`, async ({openApp}) => {
    const {manager, teamId} = await createTeamFixture();
    const page = await openApp({user: manager, teamId});
    await openTab(page, tabName);
    for (const buttonName of buttonNames) {
      await pressButton(page, buttonName);
    }
    await writeTeamDocuments(teamId, {
      memberships: [{id: manager.id, role: 'family', isBroadcaster: false}],
    });
    await waitForText(page, "This isn't available to you.");
    await captureScreen(page, screenName, 'not-permitted');
  });
}
