import {waitFor} from '@testing-library/react-native';
import type {ApiUser} from '../../dev/apiClient';
import {renderApp} from './renderApp';

type AppOptions = Parameters<typeof renderApp>[0];

/** Opens a tablet's Schedule, which shows the detail of the fixture's only game. */
export async function openGameDetail(
  user: ApiUser,
  teamId: string,
  options?: AppOptions,
) {
  const app = await renderApp({user, teamId, windowSize: 'tablet', ...options});
  await app.findByRole('summary');
  return app;
}

/** Resolves once the Scoreboard has loaded the game and its plays. */
export async function openScoreboard(
  user: ApiUser,
  teamId: string,
  options?: AppOptions,
) {
  const app = await openGameDetail(user, teamId, options);
  await app.pressControl('Keep score');
  await app.findByLabelText(/^Home score/);
  await waitFor(() =>
    expect(app.queryAllByRole('progressbar', {name: 'Loading'}).length).toBe(0),
  );
  return app;
}
