import {isAffirmative} from './cellText';
import type {RowValues} from './models';

const MARKER = '(?:cancell?ed|postponed|ppd|rain(?:ed)? ?out|called off)';

/** A marker before or after other text: "[CANCELED] vs Rovers" or "Practice - cancelled". */
const AFFIX_PATTERN = new RegExp(
  `^[[(*]*${MARKER}\\b(?! (?:if|from|in)\\b)[\\])*!:–— -]*|[[(*:,–— -]{0,5}\\b${MARKER}[\\])*!.]*$`,
  'i',
);

/** "Cancelled" or "Cancelled: wet field", but not "Cancelled if it rains". */
const NOTE_PATTERN = new RegExp(`^${MARKER}(?:$| ?[-–—:,.!(]| due\\b)`, 'i');
const STATUS_PATTERN = new RegExp(`(?<!not )\\b${MARKER}\\b(?! from)`, 'i');

/** The cells in which leagues write a marker, beside the value or in its place. */
const MARKED_FIELDS = ['title', 'opponent', 'time', 'location'] as const;

/** The row's values without the markers, which would otherwise be read as part of a name or a time. */
export function removeCancellationMarkers(values: RowValues): RowValues {
  const unmarkedValues = {...values};
  for (const field of MARKED_FIELDS) {
    unmarkedValues[field] &&= values[field]?.replace(AFFIX_PATTERN, '');
  }
  return unmarkedValues;
}

export function isMarkedCancelled(values: RowValues): boolean {
  return (
    isAffirmative(values.status) ||
    STATUS_PATTERN.test(values.status ?? '') ||
    NOTE_PATTERN.test(values.notes ?? '') ||
    MARKED_FIELDS.some(field => AFFIX_PATTERN.test(values[field] ?? ''))
  );
}
