import {useTranslation} from 'react-i18next';
import {DestinationSettings} from '../../../components/tabs/streaming/DestinationSettings';
import {OfflineBanner} from '../../../components/ui/OfflineBanner';
import {Screen} from '../../../components/ui/Screen';
import {ScreenHeader} from '../../../components/ui/ScreenHeader';
import {ScrollContent} from '../../../components/ui/ScrollContent';
import {useTeam} from '../../../hooks/contexts';
import {sizes} from '../../../styles/tokens';

/** Destinations as opened from Go live, which stays underneath with what was typed. */
export function DestinationsScreen() {
  const {t} = useTranslation();
  const {team} = useTeam();
  return (
    <Screen>
      <ScreenHeader title={t('destinations.title')} subtitle={team.name} />
      <OfflineBanner />
      <ScrollContent maxWidth={sizes.formWidth}>
        <DestinationSettings />
      </ScrollContent>
    </Screen>
  );
}
