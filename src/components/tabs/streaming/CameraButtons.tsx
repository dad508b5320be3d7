import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import type {CameraSettings} from '../../../hooks/streaming/useCameraSettings';
import {IconButton} from '../../ui/Button';

interface CameraButtonsProps {
  camera: CameraSettings;
  buttonStyle?: StyleProp<ViewStyle>;
}

export function CameraButtons({
  camera: {isMuted, cameraFacing, updateSettings},
  buttonStyle,
}: CameraButtonsProps) {
  const {t} = useTranslation();
  return (
    <>
      <IconButton
        label={t(
          isMuted ? 'broadcasts.controls.unmute' : 'broadcasts.controls.mute',
        )}
        icon={isMuted ? MicOff : Mic}
        variant={isMuted ? 'primary' : 'secondary'}
        onPress={() => updateSettings({isMuted: !isMuted})}
        style={buttonStyle}
      />
      <IconButton
        label={t('broadcasts.controls.switchCamera')}
        icon={SwitchCamera}
        onPress={() =>
          updateSettings({
            cameraFacing: cameraFacing === 'back' ? 'front' : 'back',
            zoomFactor: 1,
          })
        }
        style={buttonStyle}
      />
    </>
  );
}
