import {
  getEmailPolicy,
  hasTimeChanged,
} from '../../../domain/notifications/delivery';
import type {
  EventSummary,
  NotificationContent,
  OtherScheduleChanges,
  UserNotification,
} from '../../../domain/notifications/models';
import type {Mail} from '../common/mail';

interface MailContent {
  topic: string;
  /** A `false` entry is skipped, so a paragraph can be conditional. */
  paragraphs: (string | false)[];
}

function formatEventTime({start, timing}: EventSummary, timeZone: string) {
  const startDate = new Date(start);
  const day = startDate.toLocaleDateString('en-US', {
    timeZone,
    weekday: 'long',
    month: 'long',
    day: 'numeric',
  });
  const timeByTiming = {
    timed: startDate.toLocaleTimeString('en-US', {
      timeZone,
      hour: 'numeric',
      minute: '2-digit',
      timeZoneName: 'short',
    }),
    allDay: 'all day',
    timeToBeDecided: 'time to be decided',
  };
  return `${day}, ${timeByTiming[timing]}`;
}

function formatTimeAndLocation(event: EventSummary, timeZone: string) {
  return [formatEventTime(event, timeZone), event.location]
    .filter(Boolean)
    .join(' · ');
}

/** The day keeps a mail client from joining the e-mails about a weekly event into one conversation. */
function formatEventTopic(
  label: string,
  {title, start}: EventSummary,
  timeZone: string,
) {
  const day = new Date(start).toLocaleDateString('en-US', {
    timeZone,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
  });
  return `${label}: ${title}, ${day}`;
}

function describeMove(previousEvent: EventSummary, event: EventSummary) {
  const changes = [
    hasTimeChanged(previousEvent, event) && 'time',
    previousEvent.location !== event.location && 'location',
  ].filter(Boolean);
  return `"${event.title}" has a new ${changes.join(' and ')}.`;
}

function describeOtherEvents(eventCount: number, participle: string) {
  const subject =
    eventCount === 2
      ? '1 later event was'
      : `${eventCount - 1} later events were`;
  return eventCount > 1 && `${subject} also ${participle}.`;
}

function describeOtherChanges(changes?: OtherScheduleChanges) {
  const {movedCount = 0, addedCount = 0} = changes ?? {};
  const formatSubject = (count: number) =>
    count === 1 ? '1 other event was' : `${count} other events were`;
  return [
    movedCount > 0 && `${formatSubject(movedCount)} moved.`,
    addedCount > 0 && `${formatSubject(addedCount)} added.`,
  ];
}

function getMailContent(
  content: NotificationContent,
  timeZone: string,
): MailContent {
  switch (content.kind) {
    case 'eventMoved': {
      const {event, previousEvent, eventCount} = content;
      return {
        topic: formatEventTopic('Moved', event, timeZone),
        paragraphs: [
          describeMove(previousEvent, event),
          `Now: ${formatTimeAndLocation(event, timeZone)}\nWas: ${formatTimeAndLocation(previousEvent, timeZone)}`,
          describeOtherEvents(eventCount, 'moved'),
          ...describeOtherChanges(content.otherChanges),
          'Open Fieldlight to see the schedule or change your answer.',
        ],
      };
    }
    case 'eventCancelled':
      return {
        topic: formatEventTopic('Cancelled', content.event, timeZone),
        paragraphs: [
          `"${content.event.title}" is cancelled.`,
          `Was: ${formatTimeAndLocation(content.event, timeZone)}`,
          describeOtherEvents(content.eventCount, 'cancelled'),
          ...describeOtherChanges(content.otherChanges),
          'Open Fieldlight to see the schedule.',
        ],
      };
    case 'eventRestored':
      return {
        topic: formatEventTopic('Back on', content.event, timeZone),
        paragraphs: [
          `"${content.event.title}" is no longer cancelled.`,
          formatTimeAndLocation(content.event, timeZone),
          describeOtherEvents(content.eventCount, 'restored'),
          'Open Fieldlight to see the schedule or change your answer.',
        ],
      };
    case 'replyNeeded':
      return {
        topic: formatEventTopic('Reply needed', content.event, timeZone),
        paragraphs: [
          `Your team is waiting for your answer for "${content.event.title}".`,
          formatTimeAndLocation(content.event, timeZone),
          "Open Fieldlight and choose Going, Maybe or Can't go.",
        ],
      };
    case 'announcement':
      return {topic: 'New announcement', paragraphs: [content.body]};
    case 'liveNow':
      return {
        topic: formatEventTopic('Live now', content.event, timeZone),
        paragraphs: [
          `"${content.event.title}" is live now.`,
          'Open Fieldlight and go to Watch.',
        ],
      };
    default:
      throw new Error(`notification kind ${content.kind} has no e-mail text`);
  }
}

export function formatNotificationMail({
  content,
  teamName,
  teamTimeZone,
}: Pick<UserNotification, 'content' | 'teamName' | 'teamTimeZone'>): Omit<
  Mail,
  'to'
> {
  const {topic, paragraphs} = getMailContent(content, teamTimeZone);
  const settingsHint =
    getEmailPolicy(content.kind) === 'always'
      ? 'Moves and cancellations are e-mailed to the whole team.'
      : 'To turn it off, open Team settings, then Notifications.';
  const footer = `You get this e-mail as a member of ${teamName} on Fieldlight. ${settingsHint}`;
  return {
    subject: `${teamName}: ${topic}`,
    text: [...paragraphs.filter(Boolean), footer].join('\n\n'),
  };
}
