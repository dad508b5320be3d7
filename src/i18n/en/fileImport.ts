import type {ImportErrorCode} from '../../../domain/import/contract';
import type {
  ImportField,
  Inference,
  ProblemCode,
  SkipReason,
} from '../../../domain/import/models';

const fields: Record<ImportField, string> = {
  date: 'Date',
  time: 'Start time',
  endDate: 'End date',
  endTime: 'End time',
  duration: 'Duration',
  allDay: 'All day',
  type: 'Type',
  title: 'Title',
  opponent: 'Opponent',
  homeOrAway: 'Home or away',
  homeTeam: 'Home team',
  awayTeam: 'Away team',
  team: 'Team',
  location: 'Location',
  field: 'Field or court',
  address: 'Address',
  arrival: 'Arrival',
  uniform: 'Uniform',
  notes: 'Notes',
  status: 'Status',
  fullName: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  number: 'Jersey number',
  position: 'Position',
  role: 'Role',
  nonPlayer: 'Non-player',
};

const problems: Record<ProblemCode, string> = {
  missing: 'Fill this in.',
  tooLong: 'Use {{limit}} characters or fewer.',
  invalidDate: 'Enter a date like 10 Apr 2027.',
  wrongWeekday: "That date isn't on that weekday. Check the date and year.",
  invalidTime: 'Enter a time like 5:30 PM or 17:30, or TBD.',
  invalidDuration: 'Enter a length like 1:15 or 75 min.',
  invalidArrival: 'Enter the minutes before the start, from 0 to 240.',
  invalidHomeOrAway: 'Enter Home or Away, or leave it empty.',
  endNotAfterStart: 'The end must be after the start.',
  invalidName: "That doesn't look like a name.",
  invalidNumber: 'Enter a number from 0 to 99, or leave it empty.',
  numberTaken: 'Another player already has this number.',
  extraCells:
    'This row has more cells than there are columns. Check its values.',
  unreadableEvent: "This event's date couldn't be read.",
  unsupportedRepeat:
    "This kind of repeat can't be imported. You can keep its first date.",
  unknownTimeZone:
    "Its time zone isn't known. Check the time in your team's zone.",
};

const inferences: Record<Inference, string> = {
  year: 'year',
  meridiem: 'AM/PM',
  end: 'end time',
  noTime: 'time to be decided',
  endlessRepeat: 'repeats for a year',
  nameSplit: 'last name “{{lastName}}”',
};

const skipReasons: Record<SkipReason, string> = {
  heading: 'A title or total',
  otherTeams: 'Other teams',
  noTeams: 'No teams listed',
  bye: 'A day off',
  cancelled: 'Cancelled or postponed',
  nonPlayer: 'Not a player',
  duplicate: 'Repeats an earlier row',
  excluded: 'Skipped by you',
};

export const fileImport = {
  schedule: {
    title: 'Import a schedule',
    headline: 'Bring in the whole season',
    introduction:
      "Use whatever your league sent, and check every event before it's saved.",
    fileHint: 'A CSV spreadsheet or an .ics calendar',
    pastePlaceholder:
      'Date, Time, Opponent, Location\nApr 10, 2:30 PM, Rovers, Mill Park',
    save_one: 'Import 1 event',
    save_other: 'Import {{count}} events',
    saved_zero: 'The schedule was already up to date.',
    saved_one: '1 event imported.',
    saved_other: '{{count}} events imported.',
  },
  roster: {
    title: 'Import a roster',
    headline: 'Bring in the whole team',
    introduction:
      "Use the list you already have, and check every player before they're saved.",
    fileHint: 'A CSV spreadsheet',
    pastePlaceholder: 'Name, Number, Position\nRobin Lee, 13, Forward',
    save_one: 'Import 1 player',
    save_other: 'Import {{count}} players',
    saved_zero: 'The roster was already up to date.',
    saved_one: '1 player imported.',
    saved_other: '{{count}} players imported.',
  },
  sources: {
    file: 'Choose a file',
    preview: 'Preview',
    paste: {
      title: 'Paste from a spreadsheet',
      hint: 'Cells from Excel, Numbers or Sheets',
      label: 'Pasted rows',
    },
    link: {
      title: 'Use a calendar link',
      hint: "Your league's subscribe or iCal link",
      label: 'Calendar link',
      placeholder: 'webcal://… or https://…',
    },
    repeatNote: 'Importing again makes no duplicates.',
  },
  preview: {
    title: 'Check and import',
    rowCount_one: '1 row',
    rowCount_other: '{{count}} rows',
    startOver: 'Start over',
    timeZone: "Times are in your team's zone, {{timeZone}}.",
    answerFirst: 'Answer the question to continue.',
    fixFirst_one: 'Fix or skip 1 row to continue.',
    fixFirst_other: 'Fix or skip {{count}} rows to continue.',
    skipRows_one: 'Skip it',
    skipRows_other: 'Skip them',
    pastEvents_one: '1 event is in the past.',
    pastEvents_other: '{{count}} events are in the past.',
    missingEvents_one:
      "{{title}} ({{start}}) isn't in this import. It stays on your schedule until you cancel it.",
    missingEvents_other:
      "{{count}} events that you imported before aren't in this import, starting with {{title}} ({{start}}). They stay on your schedule until you cancel them.",
    nothingToSave: 'Nothing new to import',
    save: 'Import',
  },
  statuses: {
    problem: 'To fix',
    unanswered: 'Waiting',
    cancel: 'Cancelled',
    update: 'Changed',
    add: 'New',
    none: 'Already here',
    skipped: 'Skipped',
  },
  questions: {
    teamName: 'Which team is yours?',
    dateOrder: 'In {{example}}, which comes first?',
    year: 'In which year does the season start?',
    monthFirst: 'Month first',
    dayFirst: 'Day first',
    noTeam: 'None of these',
    change: 'Change',
    answered: {
      teamName: 'Your team in this file',
      dateOrder: 'How dates are read',
      year: 'The year the season starts',
    },
  },
  columns: {
    summary_one: '{{usedCount}} of 1 column used',
    summary_other: '{{usedCount}} of {{count}} columns used',
    recognized: 'Recognised by their names',
    hide: 'Hide',
    empty: 'Empty',
    unnamed: 'Column {{number}}',
    ignored: 'Not used',
    noHeader: 'There are no column names, so check what each column holds.',
    question: 'What does “{{title}}” hold?',
  },
  row: {
    title: 'Row {{rowNumber}}',
    assumed: 'Assumed: {{list}}',
    problem: '{{field}}: {{message}}',
    problemWithValue: '{{field}} “{{value}}”: {{message}}',
    was: 'Before: {{details}}',
    kept: 'Stays as it is on your schedule: {{details}}',
    willBeCancelled: 'Will be cancelled on your schedule',
    arrival: 'Arrive {{count}} min early',
    skipped: 'Skipped: {{reason}}',
    apply: 'Use this row',
    skip: 'Skip this row',
  },
  fields,
  problems,
  inferences,
  skipReasons,
} as const;

export const importErrors: Record<ImportErrorCode, string> = {
  importEmpty:
    'There are no rows to import. Check the file or the copied cells.',
  importTooLarge:
    "An import can be up to {{limit}} MB. Remove the rows you don't need and try again.",
  importTooManyRows:
    "An import can have up to {{limit}} rows. Remove other teams' rows or old seasons and try again.",
  importTooManyRecords:
    'Up to {{limit}} rows can be saved at once. Skip some, or split the file.',
  importWorkbook:
    "That's a workbook. Open it and save it as “CSV UTF-8”, or copy its cells and paste them here.",
  importUnsupportedFile:
    "That's not a CSV file or a calendar. Copy the table from it and paste it here, or ask your league for a CSV or .ics file.",
  importUndecodable:
    "Some letters in this file can't be read. Open it and save it as “CSV UTF-8”, or copy its cells and paste them here.",
  importUnclosedQuote:
    'Row {{rowNumber}} has a stray quotation mark ("). Remove it and try again.',
  importInvalidCalendar:
    'This calendar is damaged or incomplete. Download it again, or ask your league for a CSV file.',
  importCalendarAsRoster:
    "That's a calendar, which has no players. Import it from Schedule instead.",
  importInvalidLink: 'Enter a link that starts with https:// or webcal://.',
  importLinkUnreachable:
    "That link couldn't be loaded. Check it and your connection, or download the file and choose it here.",
};
