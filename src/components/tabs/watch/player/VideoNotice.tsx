import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useLayout} from '../../../../hooks/useLayout';
import {useTeamColor} from '../../../../hooks/useTeamColor';
import {colors, spacing} from '../../../../styles/tokens';
import {Gradient} from '../../../ui/Gradient';
import {Typography} from '../../../ui/Typography';

interface VideoNoticeProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

/** Fills the video frame while there is no video to show. */
export function VideoNotice({
  icon: Icon,
  title,
  message,
  children,
}: VideoNoticeProps) {
  const teamColor = useTeamColor();
  const {isCompact, isShort} = useLayout();
  const isSmall = isCompact || isShort;
  return (
    <View style={styles.notice}>
      <Gradient color={teamColor} startOpacity={0.3} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <Icon
          size={isSmall ? 28 : 44}
          strokeWidth={1.5}
          color={colors.textOnGradient}
        />
        <Typography
          role="alert"
          variant={isSmall ? 'heading' : 'title'}
          align="center"
          style={styles.title}>
          {title}
        </Typography>
        <Typography
          variant={isSmall ? 'secondary' : 'body'}
          color="textOnGradient"
          align="center">
          {message}
        </Typography>
        <View style={styles.buttons}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {flex: 1, backgroundColor: colors.surface},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  title: {marginTop: spacing.xs},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});
