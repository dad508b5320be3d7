import {useTranslation} from 'react-i18next';
import {MissingPlayer} from '../../../components/tabs/roster/MissingPlayer';
import {PlayerProfile} from '../../../components/tabs/roster/PlayerProfile';
import {OfflineBanner} from '../../../components/ui/OfflineBanner';
import {RejectedWritesBanner} from '../../../components/ui/RejectedWritesBanner';
import {Screen} from '../../../components/ui/Screen';
import {ScreenHeader} from '../../../components/ui/ScreenHeader';
import {ScrollContent} from '../../../components/ui/ScrollContent';
import {usePlayers} from '../../../hooks/roster/usePlayers';
import type {ScreenProps} from '../../../navigation/routeTypes';
import {breakpoints} from '../../../styles/tokens';

export function PlayerProfileScreen({route}: ScreenProps<'PlayerProfile'>) {
  const {t} = useTranslation();
  const playersQuery = usePlayers();
  const player = playersQuery.playerById.get(route.params.playerId);
  const title = t('roster.profile.title');
  if (!player) {
    return <MissingPlayer title={title} playersQuery={playersQuery} />;
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      <OfflineBanner />
      <RejectedWritesBanner />
      <ScrollContent maxWidth={breakpoints.splitWidth}>
        <PlayerProfile player={player} />
      </ScrollContent>
    </Screen>
  );
}
