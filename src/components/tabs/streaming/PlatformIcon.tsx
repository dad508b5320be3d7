import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import {StyleSheet, View} from 'react-native';
import type {StreamPlatform} from '../../../../domain/destinations/models';
import {platformColors} from '../../../styles/streamingColors';
import {colors} from '../../../styles/tokens';

const ICON_BY_PLATFORM = {youtube: Play, facebook_page: Flag};

export function PlatformIcon({platform}: {platform: StreamPlatform}) {
  const Icon = ICON_BY_PLATFORM[platform];
  return (
    <View
      aria-hidden
      style={[styles.tile, {backgroundColor: platformColors[platform]}]}>
      <Icon size={18} color={colors.textPrimary} fill={colors.textPrimary} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
});
