import type {ReactNode} from 'react';
import {sizes, spacing} from '../../styles/tokens';
import {Banner} from './Banner';
import {Screen} from './Screen';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
import {ScrollContent} from './ScrollContent';

interface FormScreenProps extends ScreenHeaderProps {
  /** A failure that belongs to no field. It stays visible at any scroll position. */
  submitError?: string;
  children: ReactNode;
}

export function FormScreen({
  submitError,
  children,
  ...headerProps
}: FormScreenProps) {
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      {submitError ? (
        <Banner message={submitError} tone="error" isFullWidth />
      ) : null}
      <ScrollContent maxWidth={sizes.formWidth} gap={spacing.lg}>
        {children}
      </ScrollContent>
    </Screen>
  );
}
