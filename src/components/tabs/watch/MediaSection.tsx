import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing, type TextVariant} from '../../../styles/tokens';
import {Button, type ButtonProps} from '../../ui/Button';
import {Typography} from '../../ui/Typography';

interface MediaSectionProps {
  title: string;
  titleVariant?: TextVariant;
  link?: ButtonProps | false;
  children?: ReactNode;
}

export function MediaSection({
  title,
  titleVariant = 'title',
  link,
  children,
}: MediaSectionProps) {
  return (
    <View testID={`section:${title}`}>
      <View style={styles.header}>
        <Typography role="heading" variant={titleVariant} style={styles.title}>
          {title}
        </Typography>
        {link && <Button variant="link" {...link} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: {flex: 1},
  content: {gap: spacing.sm},
});
