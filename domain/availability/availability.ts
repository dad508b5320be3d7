import {DomainError} from '../common/errors';
import type {Player} from '../roster/models';
import type {TeamEvent} from '../schedule/models';
import type {AvailabilityAnswer, ReplyStatus} from './models';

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
    groups[answerByPlayerId.get(player.id)?.status ?? 'no_reply'].push(player);
  }
  return groups;
}
