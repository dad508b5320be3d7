import assert from 'node:assert';
import DateTimePicker from '@react-native-community/datetimepicker';
import {fireEvent} from '@testing-library/react-native';
import {NativeDateTimePicker} from '../../src/components/ui/NativeDateTimePicker';
import {readTeamCollection, writeTeamDocuments} from '../support/adminDatabase';
import {renderApp, type TestApp} from '../support/renderApp';
import {writePracticeSeries} from '../support/scheduleFixture';
import {createTeamFixture} from '../support/teamFixture';

/** Opens a schedule with tomorrow's game and three practices, as its coach. */
async function openSchedule(deviceTimeZone?: string) {
  const {coach, teamId, game} = await createTeamFixture();
  await writePracticeSeries(teamId);
  const app = await renderApp({user: coach, teamId, deviceTimeZone});
  const readEvents = async () =>
    (await readTeamCollection(teamId, 'events')).sort(
      (first, second) => first.start - second.start,
    );
  return {app, game, readEvents};
}

async function saveAndReturnToSchedule(app: TestApp) {
  await app.pressControl('Save');
  await app.findByRole('radio', {name: 'Upcoming'});
}

describe('the event form', () => {
  test('derives the title from a suggested opponent and the venue', async () => {
    const {app} = await openSchedule();
    await app.pressControl('New event');

    await app.pressControl('Use Oak Park United');
    await app.pressControl('Away', 'radio');
    await saveAndReturnToSchedule(app);

    expect(await app.findByText('at Oak Park United')).toBeOnTheScreen();
  });

  test('selects the saved event on a tablet, even one that is not listed', async () => {
    const {coach, teamId} = await createTeamFixture();
    const app = await renderApp({user: coach, teamId, windowSize: 'tablet'});
    await app.pressControl('New event');
    await app.enterText('Title', 'Cup final');
    await app.pickDateTime('Start date', '2020-01-05');

    await saveAndReturnToSchedule(app);

    expect(
      await app.findByRole('heading', {name: 'Cup final'}),
    ).toBeOnTheScreen();
  });

  test('keeps a title that the coach wrote when the opponent changes', async () => {
    const {app} = await openSchedule();
    await app.pressControl('New event');

    await app.enterText('Title', 'Cup final');
    await app.enterText('Opponent', 'Lakeview FC');

    expect(app.getByLabelText('Title')).toHaveDisplayValue('Cup final');
  });

  test('keeps a field that someone else saved while it was open', async () => {
    const {app, game, readEvents} = await openSchedule();
    await app.pressControl(/^vs Oak Park United/);
    await app.pressControl('Edit event');
    await app.enterText('Uniform', 'Blue');
    await writeTeamDocuments(game.teamId, {
      events: [{id: game.id, location: 'Mill Park'}],
    });
    await app.findAllByText('Mill Park', {includeHiddenElements: true});

    await saveAndReturnToSchedule(app);

    expect((await readEvents())[0]).toMatchObject({
      uniform: 'Blue',
      location: 'Mill Park',
    });
  });

  test('shows the limit on a title that is too long, and keeps the text', async () => {
    const {app} = await openSchedule();
    const title = 'x'.repeat(81);
    await app.pressControl('New event');
    await app.enterText('Title', title);

    await app.pressControl('Save');

    expect(
      await app.getField('Title').findByText('Use 80 characters or fewer.'),
    ).toBeOnTheScreen();
    expect(app.getByLabelText('Title')).toHaveDisplayValue(title);
  });

  test("repeats a series in the team's zone from a device in another zone", async () => {
    const {app, readEvents} = await openSchedule('Asia/Tokyo');
    await app.pressControl('New event');
    await app.pressControl('Practice', 'radio');
    await app.pickDateTime('Start date', '2090-01-05');
    await app.pickDateTime('Start time', '19:00');
    fireEvent(app.getByLabelText('Repeat weekly'), 'valueChange', true);
    await app.pickDateTime('Until', '2090-01-12');

    await saveAndReturnToSchedule(app);

    expect(
      (await readEvents()).filter(({title}) => title === 'Practice'),
    ).toMatchObject([
      {start: Date.parse('2090-01-05T19:00-08:00')},
      {start: Date.parse('2090-01-12T19:00-08:00')},
    ]);
  });

  test("takes the iOS picker's time after Done", async () => {
    const {coach, teamId} = await createTeamFixture();
    const app = await renderApp({
      user: coach,
      teamId,
      services: {DateTimePicker: NativeDateTimePicker},
    });
    await app.pressControl('New event');
    await app.pressControl(/^Start time/);
    await app.findByRole('button', {name: 'Done'});

    fireEvent(
      app.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      new Date('2000-01-01T09:30Z'),
    );
    await app.pressControl('Done');

    expect(await app.getField('Start').findByText('9:30 AM')).toBeOnTheScreen();
  });

  test('edits this and the following events', async () => {
    const {app, readEvents} = await openSchedule();
    await app.pressControl(/^Week 2/);
    await app.pressControl('Edit event');

    await app.pressControl('This and following', 'radio');
    await app.enterText('Uniform', 'Blue');
    await saveAndReturnToSchedule(app);

    expect((await readEvents()).map(({uniform}) => uniform)).toEqual([
      null,
      null,
      'Blue',
      'Blue',
    ]);
  });

  test('deletes the edited event without asking about unsaved changes', async () => {
    const {app, readEvents} = await openSchedule();
    await app.pressControl(/^vs Oak Park United/);
    await app.pressControl('Edit event');
    await app.enterText('Uniform', 'Blue');

    await app.pressControl('Delete event');
    await app.pressControl('Delete');
    await app.findByRole('radio', {name: 'Upcoming'});

    expect(await readEvents()).toHaveLength(3);
  });

  test('keeps what was typed when saving fails offline', async () => {
    const {app} = await openSchedule();
    await app.pressControl('New event');
    await app.enterText('Title', 'Cup final');
    app.device.setAirplaneMode(true);

    await app.pressControl('Save');

    expect(
      await app.findByText('Internet connection required.'),
    ).toBeOnTheScreen();
    expect(app.getByLabelText('Title')).toHaveDisplayValue('Cup final');
  });
});

describe('the event options', () => {
  test('duplicate an event without changing the original', async () => {
    const {app, readEvents} = await openSchedule();
    await app.pressControl(/^vs Oak Park United/);
    await app.pressControl('Event options');

    await app.pressControl('Duplicate');
    await app.pickDateTime('Start date', '2090-01-05');
    await saveAndReturnToSchedule(app);

    expect(
      (await readEvents()).filter(({title}) => title === 'vs Oak Park United'),
    ).toHaveLength(2);
  });

  test('delete the rest of a series after a confirmation', async () => {
    const {app, readEvents} = await openSchedule();
    await app.pressControl(/^Week 2/);
    await app.pressControl('Event options');

    await app.pressControl('Delete event');
    await app.pressControl('Delete this and following');
    await app.findByText('Events deleted');

    expect((await readEvents()).map(({title}) => title)).toEqual([
      'vs Oak Park United',
      'Week 1',
    ]);
  });
});

test('a coach changes an answer from a cell of the availability grid', async () => {
  const {app} = await openSchedule();
  await app.pressControl('More options');
  await app.pressControl('Availability grid');
  const [gameCell] = await app.findAllByRole('button', {
    name: /^Noor Haddad: No reply/,
  });
  assert(gameCell);

  fireEvent.press(gameCell);
  await app.pressControl('Noor Haddad: Going', 'radio');

  expect(
    await app.findByRole('button', {name: /^vs Oak Park United.*1 going$/}),
  ).toBeOnTheScreen();
});
