import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../../styles/tokens';
import {Avatar} from '../../ui/Avatar';
import {Typography} from '../../ui/Typography';

export function ChatIllustration() {
  const {t} = useTranslation();
  return (
    <>
      {(['coach', 'parent'] as const).map(author => {
        const authorName = t(`accounts.illustrations.${author}Name`);
        return (
          <View key={author} style={styles.row}>
            <Avatar name={authorName} size={32} />
            <View style={styles.bubble}>
              <Typography variant="secondaryStrong" color="textLink">
                {authorName}
              </Typography>
              <Typography>
                {t(`accounts.illustrations.${author}Message`)}
              </Typography>
            </View>
          </View>
        );
      })}
      <View style={[styles.bubble, styles.ownBubble]}>
        <Typography>{t('accounts.illustrations.reply')}</Typography>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
  },
  bubble: {
    flexShrink: 1,
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.bubble,
    backgroundColor: colors.inputBackground,
  },
  ownBubble: {alignSelf: 'flex-end', backgroundColor: colors.brand},
});
