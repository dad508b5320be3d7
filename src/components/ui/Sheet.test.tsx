import {render, screen, waitFor} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Keyboard, Text} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {ServicesContext} from '../../hooks/contexts';
import {createI18n} from '../../i18n/createI18n';
import type {AppServices} from '../../services/AppServices';
import {Sheet} from './Sheet';
import {SheetStackLayer, SheetStackProvider} from './SheetStack';

const i18n = createI18n();
const focusScreenReader = jest.fn();
const services = {display: {focusScreenReader}} as unknown as AppServices;

function TestScreen({
  isSheetVisible,
  sibling,
  children,
}: {
  isSheetVisible: boolean;
  sibling?: ReactNode;
  children?: ReactNode;
}) {
  return (
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={services}>
        <SheetStackProvider>
          <PaperProvider>
            <SheetStackLayer>
              <Text>Roster</Text>
              <Sheet
                title="Options"
                isVisible={isSheetVisible}
                onClose={jest.fn()}>
                {children}
              </Sheet>
              {sibling}
            </SheetStackLayer>
          </PaperProvider>
        </SheetStackProvider>
      </ServicesContext>
    </I18nextProvider>
  );
}

test('an open sheet hides the screen from screen readers', async () => {
  render(<TestScreen isSheetVisible />);

  await screen.findByRole('heading', {name: 'Options'});
  expect(screen.queryByText('Roster')).toBeNull();
});

test('closing a sheet makes the screen accessible again', () => {
  render(<TestScreen isSheetVisible />);

  screen.rerender(<TestScreen isSheetVisible={false} />);

  expect(screen.getByText('Roster')).toBeOnTheScreen();
});

const noteSheet = (
  <Sheet title="Note" isVisible onClose={jest.fn()}>
    <Text>Arrives late</Text>
  </Sheet>
);

test('a nested sheet hides its parent sheet from screen readers', async () => {
  render(<TestScreen isSheetVisible>{noteSheet}</TestScreen>);

  await screen.findByRole('heading', {name: 'Note'});
  expect(screen.queryByRole('heading', {name: 'Options'})).toBeNull();
});

test('a sheet hides an earlier sibling sheet from screen readers', async () => {
  render(<TestScreen isSheetVisible />);

  screen.rerender(<TestScreen isSheetVisible sibling={noteSheet} />);

  await screen.findByRole('heading', {name: 'Note'});
  expect(screen.queryByRole('heading', {name: 'Options'})).toBeNull();
});

test('closing the topmost sheet makes the sheet below it accessible again', async () => {
  render(<TestScreen isSheetVisible sibling={noteSheet} />);

  screen.rerender(<TestScreen isSheetVisible />);

  expect(
    await screen.findByRole('heading', {name: 'Options'}),
  ).toBeOnTheScreen();
});

test('opening a sheet moves the screen reader focus into it', async () => {
  render(<TestScreen isSheetVisible />);

  await waitFor(() => expect(focusScreenReader).toHaveBeenCalledTimes(1));
});

test('opening a sheet closes the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(<TestScreen isSheetVisible={false} />);

  screen.rerender(<TestScreen isSheetVisible />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
