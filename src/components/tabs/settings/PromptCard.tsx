import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {spacing} from '../../../styles/tokens';
import {IconButton} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {Gradient} from '../../ui/Gradient';
import {Typography} from '../../ui/Typography';

interface PromptCardProps {
  title: string;
  message: string;
  dismissLabel: string;
  onDismiss(): void;
  children: ReactNode;
}

export function PromptCard({
  title,
  message,
  dismissLabel,
  onDismiss,
  children,
}: PromptCardProps) {
  const teamColor = useTeamColor();
  return (
    <Card>
      <Gradient color={teamColor} startOpacity={0.3} />
      <View style={styles.header}>
        <View style={styles.text}>
          <Typography role="heading" variant="heading">
            {title}
          </Typography>
          <Typography variant="secondary" color="textOnGradient">
            {message}
          </Typography>
        </View>
        <IconButton
          label={dismissLabel}
          icon={X}
          variant="plain"
          onPress={onDismiss}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: spacing.xs,
    paddingBottom: 0,
  },
  text: {flex: 1, gap: 2, padding: spacing.md, paddingRight: 0},
});
