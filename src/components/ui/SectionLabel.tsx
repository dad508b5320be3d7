import {StyleSheet} from 'react-native';
import {spacing} from '../../styles/tokens';
import {Typography} from './Typography';

/** The small capitals above a group of rows. */
export function SectionLabel({children}: {children: string}) {
  return (
    <Typography
      role="heading"
      variant="overline"
      color="textSecondary"
      style={styles.label}>
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
