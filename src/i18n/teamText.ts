import type {TFunction} from 'i18next';
import type {Team} from '../../domain/teams/models';
import {joinDetails} from './textFormat';

/** For example "Soccer · Spring 2027". */
export function formatTeamSeason(
  t: TFunction,
  {sport, seasonLabel}: Pick<Team, 'sport' | 'seasonLabel'>,
): string {
  return joinDetails(
    sport !== 'other' && t(`common.sports.${sport}`),
    seasonLabel,
  );
}
