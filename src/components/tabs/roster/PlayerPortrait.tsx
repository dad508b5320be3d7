import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {Player} from '../../../../domain/roster/models';
import {getPlayerName} from '../../../../domain/roster/players';
import {
  usePlayerPhoto,
  usePlayerPhotoActions,
} from '../../../hooks/roster/usePlayerPhoto';
import {usePortraitHeight} from '../../../hooks/roster/usePortraitHeight';
import {useAction} from '../../../hooks/useAction';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useLayout} from '../../../hooks/useLayout';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {getInitials} from '../../../i18n/textFormat';
import {colors, spacing} from '../../../styles/tokens';
import {Card} from '../../ui/Card';
import {Chip} from '../../ui/Chip';
import {Gradient} from '../../ui/Gradient';
import {Typography} from '../../ui/Typography';
import {Jersey} from './Jersey';
import {PhotoButton} from './PhotoButton';

/** A longer name is set in smaller type, so that it covers little of the photo. */
const MAX_SHORT_NAME_LENGTH = 20;

/** The height in dp that the name and the padding take from the jersey. */
const JERSEY_INSET = 116;

interface PlayerPortraitProps {
  player: Player;
  canEdit: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The player's large photo, with the name over it. */
export function PlayerPortrait({player, canEdit, style}: PlayerPortraitProps) {
  const {t} = useTranslation();
  const teamColor = useTeamColor();
  const isOnline = useIsOnline();
  const {isShort} = useLayout();
  const minHeight = usePortraitHeight();
  const {photoUri, isUploadPending} = usePlayerPhoto(player);
  const {enqueuePhoto, removePhoto} = usePlayerPhotoActions();
  const [removeCurrentPhoto] = useAction(() => removePhoto(player));
  // An upload in flight cannot be recalled, so removal waits for it.
  const isUploading = isUploadPending && isOnline;
  const playerName = getPlayerName(player);

  return (
    <Card style={[styles.card, {minHeight}, style]}>
      <Gradient color={teamColor} />
      {photoUri ? (
        <>
          <Image
            accessible
            role="img"
            aria-label={t('roster.photo.description', {name: playerName})}
            source={{uri: photoUri}}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.scrim}>
            <Gradient
              color={colors.background}
              direction="vertical"
              startOpacity={0.95}
            />
          </View>
        </>
      ) : (
        <View style={styles.jersey}>
          <Jersey
            text={player.number?.toString() ?? getInitials(playerName)}
            size={minHeight - JERSEY_INSET}
          />
        </View>
      )}
      <View style={styles.caption}>
        {isUploadPending && (
          <Chip
            label={t(
              isOnline ? 'roster.photo.uploading' : 'roster.photo.waiting',
            )}
            tone="warning"
            icon={CloudUpload}
          />
        )}
        <Typography
          role="heading"
          variant={
            isShort || playerName.length > MAX_SHORT_NAME_LENGTH
              ? 'title'
              : 'display'
          }>
          {playerName}
        </Typography>
      </View>
      {canEdit && (
        <PhotoButton
          isLabelHidden
          hasPhoto={photoUri !== null}
          onPick={imageBase64 => enqueuePhoto(player.id, imageBase64)}
          onRemove={photoUri && !isUploading ? removeCurrentPhoto : undefined}
          style={styles.photoButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {justifyContent: 'flex-end'},
  jersey: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xxxl,
  },
  scrim: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: '50%',
    transform: [{scaleY: -1}],
  },
  caption: {alignItems: 'flex-start', gap: spacing.sm, padding: spacing.lg},
  photoButton: {position: 'absolute', top: spacing.md, right: spacing.md},
});
