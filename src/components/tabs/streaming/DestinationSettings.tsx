import {useNavigation} from '@react-navigation/native';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Destination} from '../../../../domain/destinations/models';
import {useConnectYouTube} from '../../../hooks/streaming/useConnectYouTube';
import {useDestinations} from '../../../hooks/streaming/useDestinations';
import {usePermission} from '../../../hooks/usePermission';
import {spacing} from '../../../styles/tokens';
import {RowGroup} from '../../ui/Card';
import {EmptyState} from '../../ui/EmptyState';
import {ListRow} from '../../ui/ListRow';
import {QueryBoundary} from '../../ui/QueryBoundary';
import {SectionLabel} from '../../ui/SectionLabel';
import {ListSkeleton} from '../../ui/Skeleton';
import {DestinationCard} from './DestinationCard';
import {PlatformIcon} from './PlatformIcon';

function DestinationSection({
  title,
  destinations,
}: {
  title: string;
  destinations: Destination[];
}) {
  if (destinations.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <View style={styles.cards}>
        {destinations.map(destination => (
          <DestinationCard key={destination.id} destination={destination} />
        ))}
      </View>
    </>
  );
}

function AddDestinationSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [connectYouTube, isConnecting] = useConnectYouTube();
  return (
    <>
      <SectionLabel>{t('destinations.sections.add')}</SectionLabel>
      <RowGroup>
        <ListRow
          title={t('destinations.connectYouTube')}
          accessibilityLabel={t('destinations.connectYouTube')}
          subtitle={t('destinations.connectYouTubeHint')}
          leading={<PlatformIcon platform="youtube" />}
          hasChevron
          isLoading={isConnecting}
          onPress={connectYouTube}
        />
        <ListRow
          title={t('destinations.addFacebookPage')}
          accessibilityLabel={t('destinations.addFacebookPage')}
          subtitle={t('destinations.addFacebookPageHint')}
          leading={<PlatformIcon platform="facebook_page" />}
          hasChevron
          onPress={() => navigation.navigate('FacebookPageForm')}
        />
      </RowGroup>
    </>
  );
}

/** The Destinations section of Team settings. The parent scrolls. */
export function DestinationSettings() {
  const {t} = useTranslation();
  const canConnect = usePermission('connectDestination');
  const {ownDestinations, otherDestinations, query} = useDestinations();
  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={3} />}>
      <View>
        {ownDestinations.length + otherDestinations.length === 0 && (
          <EmptyState
            icon={RadioTower}
            title={t('destinations.empty.title')}
            message={t(
              canConnect
                ? 'destinations.empty.message'
                : 'destinations.empty.withoutPermission',
            )}
          />
        )}
        <DestinationSection
          title={t('destinations.sections.own')}
          destinations={ownDestinations}
        />
        <DestinationSection
          title={t('destinations.sections.others')}
          destinations={otherDestinations}
        />
        {canConnect && <AddDestinationSection />}
      </View>
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  cards: {gap: spacing.md},
});
