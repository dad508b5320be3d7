import {getTimezoneOffset} from 'date-fns-tz/getTimezoneOffset';
import ICAL from 'ical.js';
import {SECOND_MS} from '../common/time';
import {parseAsUtc, toInstant} from '../schedule/zonedTime';

const TIME_PROPERTY_NAMES = [
  'dtstart',
  'dtend',
  'exdate',
  'rdate',
  'recurrence-id',
];

/** ical.js knows only the zones that a file defines. This one takes its offsets from the platform. */
class IanaTimezone extends ICAL.Timezone {
  override utcOffset(localTime: ICAL.Time): number {
    const isoText = localTime.toString();
    const [date, time] = [
      isoText.slice(0, 10),
      isoText.slice(11, 16) || '00:00',
    ];
    return (
      (parseAsUtc(date, time) - toInstant({date, time}, this.tzid)) / SECOND_MS
    );
  }
}

/** A feed repeats its zone's name for each time, and each check of a name calls Intl. */
const isIanaByTimeZone = new Map<string, boolean>();

function isIanaTimeZone(timeZone: string): boolean {
  const isIana =
    isIanaByTimeZone.get(timeZone) ??
    (/^[a-z]/i.test(timeZone) && !Number.isNaN(getTimezoneOffset(timeZone)));
  isIanaByTimeZone.set(timeZone, isIana);
  return isIana;
}

/**
 * Gives a zone to each of the event's times that lacks one: that of its TZID, or else `defaultTimeZone`.
 * Returns false if a TZID is neither defined in the file nor an IANA name.
 */
export function assignTimeZones(
  component: ICAL.Component,
  defaultTimeZone: string,
): boolean {
  let areZonesKnown = true;
  for (const property of TIME_PROPERTY_NAMES.flatMap(propertyName =>
    component.getAllProperties(propertyName),
  )) {
    const timeZone = property.getFirstParameter('tzid') ?? defaultTimeZone;
    for (const value of property.getValues()) {
      if (
        value instanceof ICAL.Time &&
        !value.isDate &&
        value.zone === ICAL.Timezone.localTimezone
      ) {
        const isKnown = isIanaTimeZone(timeZone);
        value.zone = new IanaTimezone({
          tzid: isKnown ? timeZone : defaultTimeZone,
        });
        areZonesKnown &&= isKnown;
      }
    }
  }
  return areZonesKnown;
}
