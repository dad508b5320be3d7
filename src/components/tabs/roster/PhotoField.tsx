import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Player} from '../../../../domain/roster/models';
import {usePlayerPhoto} from '../../../hooks/roster/usePlayerPhoto';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {getImageUri} from '../../../services/media/MediaStore';
import {spacing} from '../../../styles/tokens';
import {Avatar} from '../../ui/Avatar';
import {Card} from '../../ui/Card';
import {Gradient} from '../../ui/Gradient';
import {Typography} from '../../ui/Typography';
import {Jersey} from './Jersey';
import {PhotoButton} from './PhotoButton';

const PHOTO_SIZE = 96;

interface PhotoFieldProps {
  /** `undefined` for a new player. */
  player?: Player;
  /** The picked photo, which is saved with the form. */
  imageBase64: string | null;
  /** The text of the number field, for the jersey that is shown without a photo. */
  numberText: string;
  onChange(imageBase64: string | null): void;
}

export function PhotoField({
  player,
  imageBase64,
  numberText,
  onChange,
}: PhotoFieldProps) {
  const {t} = useTranslation();
  const teamColor = useTeamColor();
  const {photoUri: savedUri} = usePlayerPhoto(player);
  const photoUri = imageBase64 ? getImageUri(imageBase64) : savedUri;
  return (
    <Card style={styles.card}>
      <Gradient color={teamColor} startOpacity={0.3} />
      {photoUri ? (
        <Avatar name="" size={PHOTO_SIZE} imageUri={photoUri} />
      ) : (
        <Jersey
          text={/^\d{1,2}$/.test(numberText) ? numberText : ''}
          size={PHOTO_SIZE}
        />
      )}
      <View style={styles.controls}>
        <PhotoButton
          variant="translucent"
          hasPhoto={photoUri !== null}
          onPick={onChange}
          onRemove={imageBase64 ? () => onChange(null) : undefined}
        />
        <Typography variant="secondary" color="textOnGradient">
          {t('roster.photo.privacy')}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  controls: {flex: 1, alignItems: 'flex-start', gap: spacing.sm},
});
