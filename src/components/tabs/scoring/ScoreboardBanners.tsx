import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import type {ScoreboardModel} from '../../../hooks/scoring/useScoreboard';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {usePermission} from '../../../hooks/usePermission';
import {Banner} from '../../ui/Banner';

interface ScoreboardBannersProps {
  scoreboard: ScoreboardModel;
  isFullWidth?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Says why a change was refused, or why none can be made. */
export function ScoreboardBanners({
  scoreboard: {gameState, errorText, dismissError},
  ...bannerProps
}: ScoreboardBannersProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const canReopen = usePermission('manageResults');
  return (
    <>
      {!isOnline && (
        <Banner
          message={t('scoring.scoreboard.offline')}
          icon={WifiOff}
          {...bannerProps}
        />
      )}
      {errorText ? (
        <Banner
          message={errorText}
          tone="error"
          action={{
            label: t('scoring.scoreboard.dismiss'),
            onPress: dismissError,
          }}
          {...bannerProps}
        />
      ) : null}
      {gameState.isFinal && (
        <Banner
          message={t(
            canReopen
              ? 'scoring.scoreboard.lockedForStaff'
              : 'scoring.scoreboard.locked',
          )}
          tone="info"
          icon={Lock}
          {...bannerProps}
        />
      )}
    </>
  );
}
