import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {MAX_MESSAGE_LENGTH} from '../../../../domain/chat/models';
import {useMessageDraft} from '../../../hooks/chat/useMessageDraft';
import {useServices} from '../../../hooks/contexts';
import {useLayout} from '../../../hooks/useLayout';
import {textScale} from '../../../styles/deviceSizing';
import {colors, fonts, radii, sizes, spacing} from '../../../styles/tokens';
import {IconButton} from '../../ui/Button';
import {FieldError} from '../../ui/Field';
import {MAX_FONT_SCALE} from '../../ui/FontScaleLimit';
import {Typography} from '../../ui/Typography';

/** The character count appears from this length. */
const MIN_COUNTED_LENGTH = MAX_MESSAGE_LENGTH - 200;

export function MessageComposer() {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const {isShort} = useLayout();
  const {draft, canSend, updateDraft, sendDraft} = useMessageDraft();
  const {length} = draft.trim();
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  function sendMessage() {
    haptics.playEffect('selection');
    sendDraft();
  }

  return (
    <View style={styles.composer}>
      {length >= MIN_COUNTED_LENGTH && (
        <View style={styles.lengthLine}>
          <View style={styles.lengthError}>
            {isTooLong && (
              <FieldError
                message={t('validation.tooLong', {maximum: MAX_MESSAGE_LENGTH})}
              />
            )}
          </View>
          <Typography
            variant="secondary"
            color={isTooLong ? 'error' : 'textSecondary'}>
            {t('chat.composer.characterCount', {
              length,
              maximum: MAX_MESSAGE_LENGTH,
            })}
          </Typography>
        </View>
      )}
      <View style={styles.inputLine}>
        <TextInput
          aria-label={t('chat.composer.label')}
          placeholder={t('chat.composer.placeholder')}
          value={draft}
          onChangeText={updateDraft}
          multiline
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.textLink}
          style={[
            styles.input,
            isShort && styles.shortInput,
            isTooLong && styles.invalidInput,
          ]}
        />
        <IconButton
          label={t('chat.composer.send')}
          icon={ArrowUp}
          variant={canSend ? 'primary' : 'secondary'}
          isDisabled={!canSend}
          onPress={sendMessage}
          style={styles.sendButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {gap: spacing.sm, paddingVertical: spacing.sm},
  lengthLine: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  lengthError: {flex: 1},
  inputLine: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  input: {
    flex: 1,
    minHeight: sizes.control,
    maxHeight: 144,
    paddingHorizontal: spacing.lg,
    paddingTop: 13,
    paddingBottom: 13,
    borderRadius: sizes.control / 2,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.inputBackground,
    color: colors.textPrimary,
    fontFamily: fonts.regular,
    fontSize: 16 * textScale,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  shortInput: {maxHeight: 72},
  invalidInput: {borderColor: colors.error},
  sendButton: {borderRadius: radii.full},
});
