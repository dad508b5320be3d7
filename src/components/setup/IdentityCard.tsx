import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../styles/tokens';
import {Card} from '../ui/Card';
import {ChipGroup} from '../ui/Chip';
import {Gradient} from '../ui/Gradient';
import {Typography} from '../ui/Typography';

interface IdentityCardProps {
  color: string;
  image: ReactNode;
  title: string;
  subtitle: string;
  /** Chips under the subtitle. */
  children?: ReactNode;
}

/** Introduces a person or a team at the top of a screen. */
export function IdentityCard({
  color,
  image,
  title,
  subtitle,
  children,
}: IdentityCardProps) {
  const {isCompact} = useLayout();
  return (
    <Card style={[styles.card, !isCompact && styles.tabletCard]}>
      <Gradient color={color} />
      {image}
      <View style={styles.text}>
        <Typography variant={isCompact ? 'title' : 'display'} numberOfLines={3}>
          {title}
        </Typography>
        <Typography color="textOnGradient" numberOfLines={2}>
          {subtitle}
        </Typography>
        {children ? (
          <View style={styles.chips}>
            <ChipGroup>{children}</ChipGroup>
          </View>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  tabletCard: {gap: spacing.xl, padding: spacing.xxl},
  text: {flex: 1, gap: 2},
  chips: {marginTop: spacing.sm},
});
