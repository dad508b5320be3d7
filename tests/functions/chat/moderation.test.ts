import {
  readTeamCollection,
  readTeamDocument,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {buildMessageReport} from '../../support/chatFactories';
import {getErrorCode} from '../../support/getErrorCode';
import {createEmptyTeamFixture} from '../../support/teamFixture';
import {createMessage} from '../../support/writeMessages';

async function createMessageFixture() {
  const fixture = await createEmptyTeamFixture();
  const {teamId, unlinkedFamily} = fixture;
  const message = await createMessage({teamId, authorId: unlinkedFamily.id});
  return {...fixture, message, request: {teamId, messageId: message.id}};
}

describe('reportMessage', () => {
  test('keeps one report per member, with the latest reason', async () => {
    const {family, teamId, request} = await createMessageFixture();
    await family.callFunction('reportMessage', {...request, reason: 'spam'});

    await family.callFunction('reportMessage', {
      ...request,
      reason: 'bullying',
    });

    expect(await readTeamCollection(teamId, 'messageReports')).toMatchObject([
      {...request, submittedBy: family.id, reason: 'bullying'},
    ]);
  });

  test('rejects a deleted message', async () => {
    const {coach, family, request} = await createMessageFixture();
    await coach.callFunction('removeMessage', request);

    const call = family.callFunction('reportMessage', {
      ...request,
      reason: 'spam',
    });

    expect(await getErrorCode(call)).toBe('notFound');
  });
});

describe('removeMessage', () => {
  test('erases the text', async () => {
    const {manager, teamId, message, request} = await createMessageFixture();

    await manager.callFunction('removeMessage', request);

    expect(
      await readTeamDocument(teamId, 'messages', message.id),
    ).toMatchObject({body: '', deleted: true});
  });

  test('deletes the reports of that message only', async () => {
    const {coach, teamId, message, request} = await createMessageFixture();
    const otherReport = buildMessageReport(message, {messageId: 'other'});
    await writeTeamDocuments(teamId, {
      messageReports: [buildMessageReport(message), otherReport],
    });

    await coach.callFunction('removeMessage', request);

    expect(await readTeamCollection(teamId, 'messageReports')).toEqual([
      otherReport,
    ]);
  });
});

test('dismissMessageReports deletes the reports and keeps the message', async () => {
  const {coach, teamId, message, request} = await createMessageFixture();
  await writeTeamDocuments(teamId, {
    messageReports: [buildMessageReport(message), buildMessageReport(message)],
  });

  await coach.callFunction('dismissMessageReports', request);

  expect(await readTeamCollection(teamId, 'messageReports')).toEqual([]);
  expect(await readTeamCollection(teamId, 'messages')).toMatchObject([
    {body: message.body},
  ]);
});
