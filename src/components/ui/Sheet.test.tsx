import {render, screen, waitFor} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Keyboard, Text} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {ServicesContext} from '../../hooks/contexts';
import {createI18n} from '../../i18n/createI18n';
import type {AppServices} from '../../services/AppServices';
import {Sheet} from './Sheet';
import {SheetScope} from './SheetScope';

const i18n = createI18n();
const focusScreenReader = jest.fn();
const services = {display: {focusScreenReader}} as unknown as AppServices;

function TestScreen({
  isSheetVisible,
  children,
}: {
  isSheetVisible: boolean;
  children?: ReactNode;
}) {
  return (
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={services}>
        <PaperProvider>
          <SheetScope>
            <Text>Roster</Text>
            <Sheet
              title="Options"
              isVisible={isSheetVisible}
              onClose={jest.fn()}>
              {children}
            </Sheet>
          </SheetScope>
        </PaperProvider>
      </ServicesContext>
    </I18nextProvider>
  );
}

beforeEach(() => jest.clearAllMocks());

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

test('a nested sheet hides its parent sheet from screen readers', async () => {
  render(
    <TestScreen isSheetVisible>
      <Sheet title="Note" isVisible onClose={jest.fn()}>
        <Text>Arrives late</Text>
      </Sheet>
    </TestScreen>,
  );

  await screen.findByRole('heading', {name: 'Note'});
  expect(screen.queryByRole('heading', {name: 'Options'})).toBeNull();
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
