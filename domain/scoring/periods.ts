import type {GameState} from './models';
import {SPORT_RULES, type GameFormat} from './sports';

type PeriodPosition = Pick<GameState, 'period' | 'isBottomHalf'>;

const FRACTION_NAMES: Record<number, string> = {2: 'half', 4: 'quarter'};

/** A game has at most nine regular periods, so every other ordinal ends in "th". */
const IRREGULAR_ORDINALS: Record<number, string> = {
  1: '1st',
  2: '2nd',
  3: '3rd',
};

/** "3" for a regular period and "OT1" for the first one after `periodsPerGame`. */
export function getShortPeriodLabel(
  period: number,
  {periodsPerGame}: GameFormat,
): string {
  return period > periodsPerGame
    ? `OT${period - periodsPerGame}`
    : String(period);
}

export function getPeriodLabel(
  {period, isBottomHalf}: PeriodPosition,
  format: GameFormat,
): string {
  const {periodType} = SPORT_RULES[format.sport];
  const isOvertime = period > format.periodsPerGame;
  const ordinal = isOvertime
    ? getShortPeriodLabel(period, format)
    : (IRREGULAR_ORDINALS[period] ?? `${period}th`);
  if (periodType === 'inning') {
    return `${isBottomHalf ? 'Bottom' : 'Top'} ${ordinal}`;
  }
  if (isOvertime) {
    return ordinal;
  }
  const periodName =
    periodType === 'fraction'
      ? (FRACTION_NAMES[format.periodsPerGame] ?? 'period')
      : periodType;
  return `${ordinal} ${periodName}`;
}

/** Moves by `stepCount` periods, or by half-innings in baseball. */
export function shiftPeriod(
  {period, isBottomHalf}: PeriodPosition,
  stepCount: number,
  {sport}: GameFormat,
): PeriodPosition {
  if (SPORT_RULES[sport].periodType !== 'inning') {
    return {period: period + stepCount, isBottomHalf: false};
  }
  const halfInningIndex = (period - 1) * 2 + (isBottomHalf ? 1 : 0) + stepCount;
  return {
    period: Math.floor(halfInningIndex / 2) + 1,
    isBottomHalf: halfInningIndex % 2 === 1,
  };
}

export function hasPreviousPeriod({
  period,
  isBottomHalf,
}: PeriodPosition): boolean {
  return period > 1 || isBottomHalf;
}
