import {SECOND_MS} from '../common/time';
import {ATTEMPT_TIMEOUT_MS, reduceRecovery, RETRY_DELAY_MS} from './recovery';
import {
  INITIAL_RECOVERY_STATE,
  type Interruption,
  type RecoveryEvent,
  type RecoveryState,
} from './recoveryState';
import {
  MAX_CONNECTION_GAP_COUNT,
  MAX_CONNECTION_GAP_MS,
  MAX_HIGHLIGHT_MARK_COUNT,
} from './timeline';

const INTERRUPTIONS: Interruption[] = ['network', 'capture', 'background'];
const DROP_TIME = 100 * SECOND_MS;
const DEADLINE = DROP_TIME + MAX_CONNECTION_GAP_MS;

type SimpleEventType = Exclude<RecoveryEvent['type'], 'interruptionChanged'>;

function applyEvents(
  state: RecoveryState,
  now: number,
  ...eventTypes: SimpleEventType[]
) {
  return eventTypes.reduce(
    (currentState, type) => reduceRecovery(currentState, {type}, now),
    state,
  );
}

function setInterruption(
  state: RecoveryState,
  now: number,
  interruption: Interruption,
  isActive: boolean,
) {
  return reduceRecovery(
    state,
    {type: 'interruptionChanged', interruption, isActive},
    now,
  );
}

const connectingState = applyEvents(
  INITIAL_RECOVERY_STATE,
  0,
  'startRequested',
  'prepared',
);
const liveState = applyEvents(connectingState, SECOND_MS, 'connected');
const droppedState = applyEvents(liveState, DROP_TIME, 'disconnected');

describe('the first connection', () => {
  test('makes the broadcast live', () => {
    expect(liveState).toMatchObject({
      phase: 'live',
      timeline: {startedAt: SECOND_MS},
    });
  });

  test('fails when it takes more than 30 seconds', () => {
    const state = applyEvents(
      connectingState,
      MAX_CONNECTION_GAP_MS + 1,
      'clockTicked',
    );

    expect(state.result?.outcome).toBe('connectionFailed');
  });

  test('fails at once when the key is rejected', () => {
    expect(applyEvents(connectingState, 1, 'rejected').result?.outcome).toBe(
      'keyRejected',
    );
  });
});

describe('a drop', () => {
  test('is not retried before the retry delay', () => {
    expect(
      applyEvents(droppedState, DROP_TIME + RETRY_DELAY_MS - 1, 'clockTicked'),
    ).toBe(droppedState);
  });

  test('of exactly 30 seconds resumes and records its gap', () => {
    const state = applyEvents(
      droppedState,
      DEADLINE,
      'clockTicked',
      'connected',
    );

    expect(state).toMatchObject({
      phase: 'live',
      timeline: {
        startedAt: SECOND_MS,
        disconnectedAt: null,
        connectionGaps: [{start: DROP_TIME, end: DEADLINE}],
      },
    });
  });

  test('of more than 30 seconds fails as of the drop', () => {
    const state = applyEvents(droppedState, DEADLINE + 1, 'clockTicked');

    expect(state).toMatchObject({
      result: {outcome: 'connectionLost'},
      timeline: {disconnectedAt: DROP_TIME},
    });
  });

  test.each(['disconnected', 'rejected'] as const)(
    'keeps its deadline after an attempt is %s',
    type => {
      const state = applyEvents(
        droppedState,
        DROP_TIME + RETRY_DELAY_MS,
        'clockTicked',
        type,
      );

      expect(state).toMatchObject({
        phase: 'reconnecting',
        deadline: DEADLINE,
        attemptStartedAt: null,
      });
    },
  );

  test('abandons an attempt that gets no answer', () => {
    const attemptTime = DROP_TIME + RETRY_DELAY_MS;
    const attemptingState = applyEvents(
      droppedState,
      attemptTime,
      'clockTicked',
    );

    const state = applyEvents(
      attemptingState,
      attemptTime + ATTEMPT_TIMEOUT_MS,
      'clockTicked',
    );

    expect(state).toMatchObject({
      phase: 'reconnecting',
      attemptStartedAt: null,
    });
  });

  test('ignores the late success of a closed attempt', () => {
    expect(applyEvents(droppedState, DROP_TIME + 1, 'connected')).toBe(
      droppedState,
    );
  });

  test('fails when the timeline can hold no further gap', () => {
    const connectionGaps = Array(MAX_CONNECTION_GAP_COUNT).fill({
      start: 1,
      end: 2,
    });

    const state = applyEvents(
      {...liveState, timeline: {...liveState.timeline, connectionGaps}},
      DROP_TIME,
      'disconnected',
    );

    expect(state.result?.outcome).toBe('connectionLost');
  });
});

describe.each(INTERRUPTIONS)('a %s interruption', interruption => {
  const interruptedState = setInterruption(
    liveState,
    DROP_TIME,
    interruption,
    true,
  );

  test('makes no attempt while it lasts', () => {
    expect(
      applyEvents(interruptedState, DEADLINE, 'clockTicked'),
    ).toMatchObject({phase: 'reconnecting', attemptStartedAt: null});
  });

  test('resumes when it ends in time', () => {
    const resumedState = setInterruption(
      interruptedState,
      DEADLINE,
      interruption,
      false,
    );

    expect(
      applyEvents(resumedState, DEADLINE, 'clockTicked', 'connected').phase,
    ).toBe('live');
  });

  test('fails when it ends late, although no timer ran', () => {
    expect(
      setInterruption(interruptedState, DEADLINE + 1, interruption, false)
        .result?.outcome,
    ).toBe('connectionLost');
  });
});

test('an encoder failure during the preview is an outcome', () => {
  expect(
    applyEvents(INITIAL_RECOVERY_STATE, 0, 'encoderFailed').result?.outcome,
  ).toBe('encoderFailed');
});

test('an encoder failure during a call does not end the broadcast', () => {
  const interruptedState = setInterruption(
    liveState,
    DROP_TIME,
    'capture',
    true,
  );

  expect(applyEvents(interruptedState, DROP_TIME, 'encoderFailed').phase).toBe(
    'reconnecting',
  );
});

test.each([
  ['stopRequested', 'stopped'],
  ['endedByServer', 'endedRemotely'],
  ['failedByServer', 'connectionLost'],
] as const)('%s stops publishing with outcome %s', (type, outcome) => {
  expect(applyEvents(liveState, DROP_TIME, type)).toMatchObject({
    attemptStartedAt: null,
    result: {outcome},
  });
});

test("the server's confirmation does not change the outcome of Stop", () => {
  expect(
    applyEvents(liveState, DROP_TIME, 'stopRequested', 'endedByServer').result
      ?.outcome,
  ).toBe('stopped');
});

test('a restart has an empty timeline', () => {
  const state = applyEvents(
    liveState,
    DROP_TIME,
    'highlightMarked',
    'failedByServer',
    'startRequested',
  );

  expect(state).toEqual({...INITIAL_RECOVERY_STATE, phase: 'preparing'});
});

test('no highlight is marked while there is no video', () => {
  expect(
    applyEvents(droppedState, DROP_TIME, 'highlightMarked').timeline
      .highlightMarks,
  ).toEqual([]);
});

test('highlight marks stop at their limit', () => {
  const state = applyEvents(
    liveState,
    DROP_TIME,
    ...Array(MAX_HIGHLIGHT_MARK_COUNT + 1).fill('highlightMarked'),
  );

  expect(state.timeline.highlightMarks).toHaveLength(MAX_HIGHLIGHT_MARK_COUNT);
});
