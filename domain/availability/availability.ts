import {DomainError} from '../common/errors';
import type {Player} from '../roster/models';
import type {TeamEvent} from '../schedule/models';
import type {AvailabilityAnswer, PlayerAnswer, ReplyStatus} from './models';

export type PlayersByReply = Record<ReplyStatus, Player[]>;

export function getAvailabilityId(eventId: string, playerId: string): string {
  return `${eventId}_${playerId}`;
}

export function isAvailabilityLocked({status}: TeamEvent): boolean {
  return status === 'final' || status === 'cancelled';
}

export function assertAvailabilityOpen(event: TeamEvent): void {
  if (isAvailabilityLocked(event)) {
    throw new DomainError(
      'availabilityLocked',
      `eventId ${event.id} has status ${event.status}`,
    );
  }
}

/** The answer with the latest `changedAt` by availability ID. A tie goes to the later element. */
export function selectLatestAnswers<Answer extends AvailabilityAnswer>(
  answers: readonly Answer[],
): Map<string, Answer> {
  const answerById = new Map<string, Answer>();
  for (const answer of answers) {
    const id = getAvailabilityId(answer.eventId, answer.playerId);
    if (answer.changedAt >= (answerById.get(id)?.changedAt ?? 0)) {
      answerById.set(id, answer);
    }
  }
  return answerById;
}

export function getReplyStatus(
  answer: AvailabilityAnswer | undefined,
): ReplyStatus {
  return answer?.status ?? 'no_reply';
}

export function listPlayerAnswers(
  eventId: string,
  players: readonly Player[],
  answerById: ReadonlyMap<string, AvailabilityAnswer>,
): PlayerAnswer[] {
  return players.map(player => ({
    player,
    answer: answerById.get(getAvailabilityId(eventId, player.id)),
  }));
}

/** Puts every roster player in exactly one group, in roster order. */
export function groupPlayersByReply(
  players: readonly Player[],
  answerByPlayerId: ReadonlyMap<string, AvailabilityAnswer>,
): PlayersByReply {
  const groups: PlayersByReply = {
    going: [],
    maybe: [],
    cant_go: [],
    no_reply: [],
  };
  for (const player of players) {
    groups[getReplyStatus(answerByPlayerId.get(player.id))].push(player);
  }
  return groups;
}
