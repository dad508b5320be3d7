import {
  broadcastBodySchema,
  parseBody,
  streamBodySchema,
} from './youtubeValidation';

const snippet = {title: 'Game', scheduledStartTime: '2099-01-01T00:00:00Z'};
const broadcast = {snippet, status: {privacyStatus: 'unlisted'}};
const cdn = {
  ingestionType: 'rtmp',
  resolution: 'variable',
  frameRate: 'variable',
};

test.each([
  ['titleRequired', {snippet: {...snippet, title: undefined}}],
  ['invalidTitle', {snippet: {...snippet, title: 'x'.repeat(101)}}],
  ['invalidTitle', {snippet: {...snippet, title: '<Game>'}}],
  ['scheduledStartTimeRequired', {snippet: {title: 'Game'}}],
  [
    'invalidScheduledStartTime',
    {snippet: {...snippet, scheduledStartTime: '2020-01-01T00:00:00Z'}},
  ],
  ['privacyStatusRequired', {status: {}}],
  ['invalidPrivacyStatus', {status: {privacyStatus: 'team'}}],
  ['unexpectedPart', {contentDetails: {}}],
])('liveBroadcasts.insert gives %s for %j', (reason, changes) => {
  expect(() =>
    parseBody(broadcastBodySchema, {...broadcast, ...changes}, [
      'snippet',
      'status',
    ]),
  ).toThrow(reason);
});

test.each([
  ['cdnRequired', undefined],
  ['ingestionTypeRequired', {...cdn, ingestionType: undefined}],
  ['invalidResolution', {...cdn, resolution: '700p'}],
  ['invalidFrameRate', {...cdn, frameRate: '30fps'}],
])('liveStreams.insert gives %s for cdn %j', (reason, invalidCdn) => {
  expect(() =>
    parseBody(streamBodySchema, {snippet, cdn: invalidCdn}, ['snippet', 'cdn']),
  ).toThrow(reason);
});
