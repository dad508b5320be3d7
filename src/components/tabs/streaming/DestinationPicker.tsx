import {useNavigation} from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Destination} from '../../../../domain/destinations/models';
import {useSession} from '../../../hooks/contexts';
import type {BroadcastForm} from '../../../hooks/streaming/useBroadcastForm';
import {joinDetails} from '../../../i18n/textFormat';
import {colors, spacing} from '../../../styles/tokens';
import {Button} from '../../ui/Button';
import {Card, RowGroup} from '../../ui/Card';
import {EmptyState} from '../../ui/EmptyState';
import {ListRow} from '../../ui/ListRow';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';
import {PlatformIcon} from './PlatformIcon';

interface DestinationOptionProps {
  destination: Destination;
  isSelected: boolean;
  onPress(): void;
}

function DestinationOption({
  destination: {label, platform, status, ownerUserId},
  isSelected,
  onPress,
}: DestinationOptionProps) {
  const {t} = useTranslation();
  const {userId} = useSession();
  const isConnected = status === 'connected';
  const SelectionIcon = isSelected ? CircleCheck : Circle;
  const ownerText = t(
    ownerUserId === userId
      ? 'broadcasts.setup.ownDestination'
      : 'broadcasts.setup.teamDestination',
  );
  const subtitle = joinDetails(
    t(`destinations.kinds.${platform}`),
    isConnected ? ownerText : t('destinations.statuses.needsReconnect'),
  );
  return (
    <Touchable
      role="radio"
      aria-label={`${label}, ${subtitle}`}
      aria-checked={isSelected}
      disabled={!isConnected}
      onPress={onPress}>
      <ListRow
        title={label}
        subtitle={subtitle}
        isSelected={isSelected}
        leading={<PlatformIcon platform={platform} />}
        trailing={
          isConnected ? (
            <SelectionIcon
              size={22}
              color={isSelected ? colors.textPrimary : colors.textSecondary}
            />
          ) : (
            <CircleAlert size={22} color={colors.error} />
          )
        }
      />
    </Touchable>
  );
}

/** Chooses the broadcast's one destination, or prompts the user to connect one. */
export function DestinationPicker({form}: {form: BroadcastForm}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openDestinations = () => navigation.navigate('Destinations');

  if (form.destinations.length === 0) {
    return (
      <Card style={styles.prompt}>
        <EmptyState
          icon={RadioTower}
          title={t('broadcasts.setup.noDestinationTitle')}
          message={t('broadcasts.setup.noDestinationMessage')}>
          <Button
            label={t('broadcasts.setup.connectDestination')}
            icon={Plus}
            onPress={openDestinations}
          />
        </EmptyState>
      </Card>
    );
  }
  return (
    <View>
      <View style={styles.header}>
        <Typography variant="secondary" color="textSecondary">
          {t('broadcasts.setup.destination')}
        </Typography>
        <Button
          label={t('broadcasts.setup.manage')}
          accessibilityLabel={t('broadcasts.setup.manageDestinations')}
          variant="link"
          isDisabled={form.isSubmitting}
          onPress={openDestinations}
        />
      </View>
      <RowGroup
        role="radiogroup"
        aria-label={t('broadcasts.setup.destination')}>
        {form.destinations.map(destination => (
          <DestinationOption
            key={destination.id}
            destination={destination}
            isSelected={destination.id === form.destination?.id}
            onPress={() => form.chooseDestination(destination.id)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {flexGrow: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    // Takes back the space that the button's touch target adds around its text.
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
});
