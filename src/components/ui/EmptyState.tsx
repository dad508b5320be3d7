import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {useTeamColor} from '../../hooks/useTeamColor';
import {illustrationSize} from '../../styles/deviceSizing';
import {applyOpacity, colors, radii, spacing} from '../../styles/tokens';
import {Typography} from './Typography';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  children,
}: EmptyStateProps) {
  const teamColor = useTeamColor();
  const {isShort} = useLayout();
  return (
    <View style={styles.container}>
      {!isShort && (
        <View
          aria-hidden
          style={[
            styles.circle,
            styles.outerCircle,
            {backgroundColor: applyOpacity(teamColor, 0.1)},
          ]}>
          <View
            style={[
              styles.circle,
              styles.innerCircle,
              {backgroundColor: applyOpacity(teamColor, 0.22)},
            ]}>
            <Icon
              size={illustrationSize * 0.32}
              strokeWidth={1.75}
              color={colors.primaryButton}
            />
          </View>
        </View>
      )}
      <Typography
        role="heading"
        variant="title"
        align="center"
        style={styles.text}>
        {title}
      </Typography>
      {message ? (
        <Typography color="textSecondary" align="center" style={styles.text}>
          {message}
        </Typography>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  outerCircle: {
    width: illustrationSize,
    height: illustrationSize,
    marginBottom: spacing.xs,
  },
  innerCircle: {width: '75%', height: '75%'},
  text: {maxWidth: 360},
  actions: {
    width: '100%',
    maxWidth: 320,
    gap: spacing.md,
    marginTop: spacing.sm,
  },
});
