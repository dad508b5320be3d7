import {randomUUID} from 'node:crypto';
import {
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {Dimensions, TextInput, View} from 'react-native';
import {App} from '../../App';
import {createDevServices} from '../../dev/fakes/createDevServices';
import {
  createFakeDevicePermissions,
  noOpDisplay,
} from '../../dev/fakes/deviceFakes';
import {restoreSignIn} from '../../dev/restoreSignIn';
import type {AppServices} from '../../src/services/AppServices';
import type {DateTimePickerProps} from '../../src/services/deviceServices';
import {TEST_TIME_ZONE} from './factories';
import {createTestDevice, type TestDevice} from './testDevice';
import {createTestStreamingServices} from './testStreamingServices';
import {TestVideoWebView} from './TestVideoWebView';
import {WINDOW_SIZES, type WindowSizeName} from './windowSizes';

const PICKER_LABEL = 'Picker value';

interface RenderAppOptions {
  /** Starts the app signed in as this user. */
  user?: {email: string};
  /** Starts the app with this team open. */
  teamId?: string;
  /** Starts the app on the device of an unmounted one, as a restart does. */
  device?: TestDevice;
  windowSize?: WindowSizeName;
  /** Defaults to the zone of the fixtures' team. */
  deviceTimeZone?: string;
  services?: Partial<AppServices>;
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

const servicesByAppId = new Map<string, AppServices>();
const openDevices = new Set<TestDevice>();
const reportedErrors: unknown[] = [];

afterEach(async () => {
  const unexpectedErrors = [...reportedErrors];
  await cleanupAsync();
  await Promise.all([...openDevices].map(device => device.close()));
  openDevices.clear();
  servicesByAppId.clear();
  reportedErrors.length = 0;
  expect(unexpectedErrors).toEqual([]);
});

function TestDateTimePicker({value, onConfirm}: DateTimePickerProps) {
  return (
    <TextInput
      aria-label={PICKER_LABEL}
      value={value}
      onChangeText={onConfirm}
    />
  );
}

/** All apps share one tree, because fireEvent ignores elements outside the latest render. */
function RunningApps() {
  return (
    <View>
      {[...servicesByAppId].map(([appId, services]) => (
        <View key={appId} testID={appId}>
          <App services={services} />
        </View>
      ))}
    </View>
  );
}

function mountApp(services: AppServices) {
  const appId = randomUUID();
  const renderTree = servicesByAppId.size === 0 ? render : screen.rerender;
  servicesByAppId.set(appId, services);
  renderTree(<RunningApps />);
  return {
    ...within(screen.getByTestId(appId)),
    unmount() {
      servicesByAppId.delete(appId);
      screen.rerender(<RunningApps />);
    },
  };
}

/** Resizes the window of every rendered app. */
export function setWindowSize(windowSize: WindowSizeName): void {
  const dimensions = {...WINDOW_SIZES[windowSize], scale: 2, fontScale: 1};
  Dimensions.set({window: dimensions, screen: dimensions});
}

/** Each action waits for its control, as a user does. */
function createUserActions(view: ReturnType<typeof within>) {
  async function pressControl(name: string | RegExp, role = 'button') {
    const control = await view.findByRole(role, {name, disabled: false});
    // fireEvent silently ignores a control that was unmounted or disabled during the await.
    expect(control).toBeOnTheScreen();
    expect(control).toBeEnabled();
    fireEvent.press(control);
  }
  async function enterText(label: string | RegExp, text: string) {
    fireEvent.changeText(await view.findByLabelText(label), text);
  }
  return {
    pressControl,
    enterText,
    openTab: (label: string) => pressControl(new RegExp(`^${label}`), 'tab'),
    /** Opens the picker of a date or time field, and picks `yyyy-MM-dd` or `HH:mm`. */
    async pickDateTime(fieldLabel: string, value: string) {
      await pressControl(new RegExp(`^${fieldLabel},`));
      await enterText(PICKER_LABEL, value);
    },
    /** Queries inside one form field: its label, its control and its error. */
    getField: (label: string) => within(view.getByTestId(`field:${label}`)),
    waitForTextRemoval: (text: string | RegExp) =>
      waitFor(() => expect(view.queryAllByText(text).length).toBe(0)),
  };
}

/** Renders the whole app against the emulators. An error that reaches CrashReporter fails the test. */
export async function renderApp(options: RenderAppOptions = {}) {
  const device = options.device ?? (await createTestDevice());
  openDevices.add(device);
  const streaming = createTestStreamingServices();
  const services: AppServices = {
    ...createDevServices(streaming.captureView),
    streaming,
    firebase: await device.startFirebase(),
    storage: device.storage,
    secretStorage: device.secretStorage,
    connectivityMonitor: device.connectivityMonitor,
    crashReporter: {recordError: error => reportedErrors.push(error)},
    devicePermissions: createFakeDevicePermissions(),
    externalApps: {
      openUrl: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      copyText: jest.fn(async () => {}),
    },
    haptics: {playEffect: jest.fn()},
    display: {...noOpDisplay, queueAnnouncement: jest.fn()},
    photoPicker: {pickPhoto: async () => null},
    filePicker: {pickFile: async () => null},
    getRegionSettings: () => ({
      locale: 'en-US',
      timeZone: options.deviceTimeZone ?? TEST_TIME_ZONE,
      is24HourClock: false,
    }),
    DateTimePicker: TestDateTimePicker,
    VideoWebView: TestVideoWebView,
    ...options.services,
  };
  if (options.user) {
    await restoreSignIn(services, options.user.email, options.teamId ?? null);
  }
  setWindowSize(options.windowSize ?? 'phone');
  const view = mountApp(services);
  return {...view, ...createUserActions(view), device, services};
}
