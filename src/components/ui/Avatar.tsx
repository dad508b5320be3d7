import {Image, StyleSheet, View} from 'react-native';
import {getInitials} from '../../i18n/textFormat';
import {avatarColors, radii} from '../../styles/tokens';
import {Typography} from './Typography';

interface AvatarProps {
  name: string;
  size?: number;
  imageUri?: string | null;
}

function getAvatarColor(name: string) {
  const characterCodeSum = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return avatarColors[characterCodeSum % avatarColors.length];
}

/** A person's photo or initials. It is hidden from screen readers, because the name stands beside it. */
export function Avatar({name, size = 36, imageUri}: AvatarProps) {
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor: getAvatarColor(name)},
      ]}>
      {imageUri ? (
        <Image source={{uri: imageUri}} style={StyleSheet.absoluteFill} />
      ) : (
        <Typography
          variant="bodyStrong"
          size={size * 0.36}
          allowFontScaling={false}>
          {getInitials(name)}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});
