import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../../styles/tokens';
import {Typography} from '../../../ui/Typography';

interface VideoDetailsProps {
  title: string;
  subtitle: string;
  badge?: ReactNode;
  /** The buttons. */
  children?: ReactNode;
}

export function VideoDetails({
  title,
  subtitle,
  badge,
  children,
}: VideoDetailsProps) {
  return (
    <View style={styles.details}>
      <View style={styles.text}>
        <Typography variant="title">{title}</Typography>
        <View style={styles.row}>
          {badge}
          <Typography color="textSecondary" style={styles.shrinkable}>
            {subtitle}
          </Typography>
        </View>
      </View>
      <View style={[styles.row, styles.shrinkable]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: {flexGrow: 1, flexBasis: 280, gap: spacing.xs},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  shrinkable: {flexShrink: 1},
});
