/** Makes each new Intl.DateTimeFormat count hours from 1 to 24, as Hermes on Android does for `h23`. */
export function emulateAndroidHourCycle(): void {
  const {DateTimeFormat} = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) =>
        new DateTimeFormat(locale, {...options, hourCycle: 'h24'}),
    );
}
