import type {EpochMs} from '../common/time';

export const SPORTS = [
  'basketball',
  'soccer',
  'hockey',
  'baseball',
  'volleyball',
  'other',
] as const;
export type Sport = (typeof SPORTS)[number];

export const TEAM_COLORS = [
  'blue',
  'navy',
  'teal',
  'green',
  'gold',
  'orange',
  'red',
  'maroon',
  'pink',
  'purple',
] as const;
export type TeamColor = (typeof TEAM_COLORS)[number];

export const ROLES = ['coach', 'manager', 'family'] as const;
export type Role = (typeof ROLES)[number];

export const MEMBER_FLAGS = ['isScorekeeper', 'isBroadcaster'] as const;

export const TEAM_FEATURES = ['chat', 'streaming', 'scorekeeping'] as const;
export type TeamFeature = (typeof TEAM_FEATURES)[number];

export interface SeasonRecord {
  wins: number;
  losses: number;
  draws: number;
}

export interface Team {
  id: string;
  name: string;
  sport: Sport;
  seasonLabel: string;
  inviteCode: string;
  periodsPerGame: number;
  features: Record<TeamFeature, boolean>;
  color: TeamColor;
  /** The IANA zone in which events are entered and repeated. */
  timeZone: string;
  isScoreOverlayEnabled: boolean;
  /** The totals of the `result` fields of the team's events. */
  record: SeasonRecord;
  /** `null` after that user's account is deleted. */
  createdBy: string | null;
  createdAt: EpochMs;
}

/** `id` equals `userId`. Every member can read it, so it holds no e-mail address. */
export interface Membership {
  id: string;
  teamId: string;
  userId: string;
  displayName: string;
  role: Role;
  isScorekeeper: boolean;
  isBroadcaster: boolean;
  isEmailVerified: boolean;
  joinedAt: EpochMs;
}
