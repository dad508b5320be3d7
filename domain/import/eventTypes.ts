import type {EventType} from '../schedule/models';

const TYPE_PATTERNS: [EventType, RegExp][] = [
  ['practice', /\b(practi[cs]es?|training|workout|drills|clinic)\b/i],
  [
    'other',
    /\b(other|party|picnic|bbq|barbecue|pizza|breakfast|lunch|dinner|banquet|awards|photos?|pictures?|meet|meeting|social|fundraiser|try-?outs?|registration|pick-?up)\b/i,
  ],
  [
    'game',
    /\b(games?|match|fixture|scrimmage|friendly|playoffs?|(semi-?|quarter-?)?final)\b/i,
  ],
];

/** The event type that a title or a type cell names. */
export function detectEventType(text = ''): EventType | null {
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
