import {StyleSheet} from 'react-native';
import {Banner} from '../ui/Banner';
import {Button, type ButtonProps} from '../ui/Button';

interface SubmitButtonProps extends Omit<ButtonProps, 'style'> {
  /** A failure that belongs to no field. */
  submitError?: string;
}

/** A form's button at the height of its inputs. */
export function SubmitButton({submitError, ...buttonProps}: SubmitButtonProps) {
  return (
    <>
      {submitError ? <Banner message={submitError} tone="error" /> : null}
      <Button {...buttonProps} style={styles.button} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: 52},
});
