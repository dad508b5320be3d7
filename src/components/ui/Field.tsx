import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useErrorAnnouncement} from '../../hooks/useErrorAnnouncement';
import {colors, spacing} from '../../styles/tokens';
import {Typography} from './Typography';

export function FieldError({message}: {message: string}) {
  return (
    <View style={styles.error}>
      <View style={styles.errorIcon}>
        <CircleAlert size={14} color={colors.error} />
      </View>
      <Typography
        role="alert"
        variant="secondary"
        color="error"
        style={styles.errorText}>
        {message}
      </Typography>
    </View>
  );
}

export interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label above a form control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}: FieldProps) {
  useErrorAnnouncement(error);
  return (
    <View testID={`field:${label}`} style={[styles.field, style]}>
      {!isLabelHidden && (
        <Typography variant="secondary" color="textSecondary">
          {label}
        </Typography>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Typography variant="secondary" color="textSecondary">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  error: {flexDirection: 'row', gap: 6},
  errorIcon: {paddingTop: spacing.xs / 2},
  errorText: {flex: 1},
});
