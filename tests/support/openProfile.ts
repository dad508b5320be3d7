import type {TestApp} from './renderApp';

export async function openProfile(app: TestApp, playerName: string) {
  await app.openTab('Roster');
  await app.pressControl(new RegExp(`^${playerName} · Number`));
}
