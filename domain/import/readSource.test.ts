import fc from 'fast-check';
import Papa from 'papaparse';
import {
  buildCalendarText,
  previewText,
  readSample,
} from '../../tests/support/importFixtures';
import {DomainError} from '../common/errors';
import {LIMITS} from '../common/limits';
import {playerDetailsSchema} from '../roster/playerDetails';
import {eventDetailsSchema} from '../schedule/eventDetails';
import {feedLinkSchema} from './feedLink';
import {IMPORT_TYPES, type ImportType} from './models';
import {assertImportableFile} from './readSource';

const PROPERTY_OPTIONS = {seed: 2027, numRuns: 100};

const matchErrorCode = (code: string) =>
  expect.objectContaining({details: expect.objectContaining({code})});

describe('unsupported sources', () => {
  test.each([
    ['season.XLSX', 10, 'importWorkbook'],
    ['season.pdf', 10, 'importUnsupportedFile'],
    ['season.csv', LIMITS.importFileBytes + 1, 'importTooLarge'],
  ])('the file %s of %d bytes gives %s', (fileName, byteCount, code) => {
    expect(() => assertImportableFile({name: fileName, byteCount})).toThrow(
      matchErrorCode(code),
    );
  });

  test.each([
    ['importEmpty', 'Spring season\nDate,Time'],
    ['importEmpty', 'Date,Time\n\n'],
    ['importWorkbook', 'PK\u0003\u0004'],
    ['importUnsupportedFile', '<!doctype html><p>Sign in'],
    [
      'importUndecodable',
      Buffer.from('Date,Ort\n1.5.,Südplatz', 'latin1').toString('utf8'),
    ],
    ['importUnclosedQuote', 'Date,Notes\n2027-04-17,"Bring water\n2027-04-24,'],
    ['importInvalidCalendar', 'BEGIN:VCALENDAR\nBEGIN:VEVENT'],
    [
      'importTooManyRows',
      `Date\n${'2027-04-17\n'.repeat(LIMITS.importRows + 1)}`,
    ],
    [
      'importTooManyRows',
      buildCalendarText([
        'DTSTART:20270307T180000Z',
        'RRULE:FREQ=DAILY;COUNT=999999',
      ]),
    ],
  ])('case %# gives %s', (code, text) => {
    expect(() => previewText(text)).toThrow(matchErrorCode(code));
  });

  test('a calendar cannot be imported as a roster', () => {
    expect(() =>
      previewText(readSample('schedule-feed.ics'), {importType: 'roster'}),
    ).toThrow(matchErrorCode('importCalendarAsRoster'));
  });
});

describe('feedLinkSchema', () => {
  test.each(['webcal', 'http'])('replaces the scheme %s with https', scheme => {
    expect(feedLinkSchema.parse(` ${scheme}://example.com/feed.ics `)).toBe(
      'https://example.com/feed.ics',
    );
  });

  test.each(['file:///feed.ics', 'example.com', 'https://'])(
    'refuses %s',
    link => {
      expect(feedLinkSchema.safeParse(link).success).toBe(false);
    },
  );
});

describe('arbitrary text', () => {
  /** Throws unless the text gives records that the server accepts, or an error that has a message. */
  function assertValidOutcome(
    text: string,
    importType: ImportType = 'schedule',
  ) {
    try {
      const {importedEvents, players} = previewText(text, {
        importType,
        answers: {dateOrder: 'monthFirst'},
      });
      importedEvents.forEach(({details}) => eventDetailsSchema.parse(details));
      players.forEach(details => playerDetailsSchema.parse(details));
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
    }
  }

  test('any string gives valid records or an expected error', () => {
    fc.assert(
      fc.property(
        fc.string({unit: 'binary'}),
        fc.constantFrom(...IMPORT_TYPES),
        assertValidOutcome,
      ),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    'schedule-feed.ics',
    'schedule-teamsnap-columns.csv',
    'schedule-sportsengine-columns.csv',
  ])('any edit of %s gives valid records or an expected error', fileName => {
    const text = readSample(fileName);
    const editedText = fc
      .tuple(
        fc.nat(text.length),
        fc.nat(4),
        fc.oneof(fc.string({maxLength: 4}), fc.nat(9999).map(String)),
      )
      .map(
        ([index, deletedCount, insertedText]) =>
          text.slice(0, index) +
          insertedText +
          text.slice(index + deletedCount),
      );

    fc.assert(
      fc.property(editedText, variant => assertValidOutcome(variant)),
      PROPERTY_OPTIONS,
    );
  });

  test('any recurrence rule terminates', () => {
    const rule = fc
      .tuple(
        fc.constantFrom('HOURLY', 'DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'),
        fc.constantFrom(0, 1, 2, 7, 12),
        fc.subarray(
          [
            'BYDAY=TU',
            'BYDAY=5MO',
            'BYMONTH=2',
            'BYMONTHDAY=30',
            'BYSETPOS=9',
            'BYWEEKNO=53',
            'COUNT=3',
          ],
          {maxLength: 3},
        ),
      )
      .map(([frequency, interval, parts]) =>
        [`RRULE:FREQ=${frequency}`, `INTERVAL=${interval}`, ...parts].join(';'),
      );

    fc.assert(
      fc.property(rule, ruleLine =>
        assertValidOutcome(
          buildCalendarText(['DTSTART:20270307T180000Z', ruleLine]),
        ),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('every row with a value appears in the preview', () => {
    const cell = fc.oneof(
      fc.string(),
      fc.constantFrom('', '4/17/2027', '18:00', 'Hawks', 'Rovers'),
    );
    const table = fc.array(
      fc.tuple(cell, cell, cell, cell, fc.constant('Mill Park')),
      {minLength: 1},
    );

    fc.assert(
      fc.property(table, rows => {
        const text = Papa.unparse([
          ['Date', 'Time', 'Home', 'Away', 'Field'],
          ...rows,
        ]);

        expect(previewText(text).rows).toHaveLength(rows.length);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
