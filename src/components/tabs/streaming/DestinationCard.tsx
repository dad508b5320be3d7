import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Unplug from 'lucide-react-native/icons/unplug';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isApprovedForTeam} from '../../../../domain/destinations/destinations';
import type {Destination} from '../../../../domain/destinations/models';
import {useSession} from '../../../hooks/contexts';
import {useConnectYouTube} from '../../../hooks/streaming/useConnectYouTube';
import {useDestinationActions} from '../../../hooks/streaming/useDestinationActions';
import {useLayout} from '../../../hooks/useLayout';
import {usePermission} from '../../../hooks/usePermission';
import {useDocument} from '../../../hooks/useQuery';
import {joinDetails} from '../../../i18n/textFormat';
import {createTeamDocumentQuery} from '../../../services/firebase/queryDescriptor';
import {spacing} from '../../../styles/tokens';
import {Button, IconButton} from '../../ui/Button';
import {RowGroup} from '../../ui/Card';
import {Chip} from '../../ui/Chip';
import {ListRow} from '../../ui/ListRow';
import {SwitchRow} from '../../ui/SwitchRow';
import {Typography} from '../../ui/Typography';
import {PlatformIcon} from './PlatformIcon';

const TONE_BY_STATUS = {
  needsReconnect: 'error',
  approved: 'success',
  pending: 'warning',
  personal: 'neutral',
} as const;

function getDisplayStatus(
  destination: Destination,
): keyof typeof TONE_BY_STATUS {
  if (destination.status === 'needs_reconnect') {
    return 'needsReconnect';
  }
  if (isApprovedForTeam(destination)) {
    return 'approved';
  }
  return destination.teamShared ? 'pending' : 'personal';
}

function DestinationSummary({
  destination,
  isOwner,
}: {
  destination: Destination;
  isOwner: boolean;
}) {
  const {t} = useTranslation();
  const {teamId, ownerUserId, label, platform} = destination;
  const {data: owner} = useDocument(
    isOwner
      ? null
      : createTeamDocumentQuery(teamId, 'memberships', ownerUserId),
  );
  const displayStatus = getDisplayStatus(destination);
  return (
    <View style={styles.summary}>
      <Typography variant="heading">{label}</Typography>
      <Typography variant="secondary" color="textSecondary">
        {joinDetails(
          t(`destinations.kinds.${platform}`),
          owner && t('destinations.connectedBy', {name: owner.displayName}),
        )}
      </Typography>
      {platform === 'facebook_page' && (
        <Typography
          variant="secondary"
          color="textSecondary"
          numberOfLines={1}
          ellipsizeMode="head">
          {destination.externalId.replace('https://www.', '')}
        </Typography>
      )}
      <View style={styles.status}>
        <Chip
          label={t(`destinations.statuses.${displayStatus}`)}
          tone={TONE_BY_STATUS[displayStatus]}
        />
      </View>
    </View>
  );
}

function ReconnectRow() {
  const {t} = useTranslation();
  const [connectYouTube, isConnecting] = useConnectYouTube();
  return (
    <ListRow
      title={t('destinations.reconnectTitle')}
      subtitle={t('destinations.reconnectHint')}
      trailing={
        <Button
          label={t('destinations.reconnect')}
          isLoading={isConnecting}
          onPress={connectYouTube}
        />
      }
    />
  );
}

export function DestinationCard({destination}: {destination: Destination}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isCompact} = useLayout();
  const canApprove = usePermission('manageTeam');
  const actions = useDestinationActions(destination);
  const {id: destinationId, label, platform, status} = destination;
  const isOwner = destination.ownerUserId === useSession().userId;
  const canEdit = usePermission('connectDestination') && isOwner;
  return (
    <RowGroup>
      <View style={styles.header}>
        <PlatformIcon platform={platform} />
        <DestinationSummary destination={destination} isOwner={isOwner} />
        <View style={styles.buttons}>
          {canEdit && platform === 'facebook_page' && (
            <IconButton
              label={t('destinations.editLabel', {label})}
              icon={Pencil}
              onPress={() =>
                navigation.navigate('FacebookPageForm', {destinationId})
              }
            />
          )}
          {(isOwner || canApprove) && (
            <Button
              label={t('destinations.disconnect')}
              accessibilityLabel={t('destinations.disconnectLabel', {label})}
              icon={Unplug}
              variant="secondary"
              isLabelHidden={isCompact}
              isLoading={actions.isDisconnecting}
              onPress={actions.disconnectDestination}
            />
          )}
        </View>
      </View>
      {canEdit &&
        platform === 'youtube' &&
        status === 'needs_reconnect' &&
        !actions.isDisconnecting && <ReconnectRow />}
      {isOwner && (
        <SwitchRow
          title={t('destinations.share')}
          subtitle={t(
            canApprove
              ? 'destinations.shareHintForStaff'
              : 'destinations.shareHint',
          )}
          value={actions.isShared}
          isDisabled={actions.isSaving}
          onChange={actions.setSharing}
        />
      )}
      {canApprove && actions.isShared && (
        <SwitchRow
          title={t('destinations.approve')}
          subtitle={t('destinations.approveHint')}
          value={actions.isApproved}
          isDisabled={actions.isSaving}
          onChange={actions.setApproval}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.lg,
  },
  summary: {flex: 1, gap: 2},
  status: {flexDirection: 'row', marginTop: 6},
  buttons: {flexDirection: 'row', gap: spacing.sm},
});
