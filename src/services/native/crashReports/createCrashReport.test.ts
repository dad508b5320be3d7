import {createCrashReport, createRedactedError} from './createCrashReport';

const hermesError = Object.assign(new TypeError('no member dana@example.com'), {
  stack: [
    'TypeError: no member dana@example.com',
    '    at findMember (address at /var/Application/0A1B-2C3D/Fieldlight.app/main.jsbundle:1:2345)',
    '    at map (native)',
    '    at anonymous (address at index.android.bundle:1:678)',
  ].join('\n'),
});

test('a report has the error name and the redacted message', () => {
  expect(createCrashReport(hermesError)).toMatchObject({
    name: 'TypeError',
    message: 'no member [e-mail]',
  });
});

test('a report has the bytecode frames without their directories', () => {
  expect(createCrashReport(hermesError).frames).toEqual([
    {functionName: 'findMember', fileName: 'main.jsbundle', offset: 2345},
    {functionName: 'anonymous', fileName: 'index.android.bundle', offset: 678},
  ]);
});

test('a report has only the type of a thrown value that is not an Error', () => {
  expect(createCrashReport({displayName: 'Dana Chen'})).toEqual({
    name: 'NonError',
    message: 'thrown value has type object',
    frames: [],
  });
});

test('a redacted error keeps everything in its report', () => {
  const report = createCrashReport(hermesError);

  expect(createCrashReport(createRedactedError(report))).toEqual(report);
});
