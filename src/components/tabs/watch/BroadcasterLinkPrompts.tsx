import {useTranslation} from 'react-i18next';
import {getLiveVideoExpiry} from '../../../../domain/media/mediaItems';
import {isExpired} from '../../../../domain/media/playback';
import {useTeam} from '../../../hooks/contexts';
import {useQuery} from '../../../hooks/useQuery';
import {createMissingLinkBroadcastsQuery} from '../../../services/queries/mediaQueries';
import {MissingLinkBanner} from './MissingLinkBanner';

/** Asks a broadcaster for the links of their Facebook streams. It reads broadcasts, since drafts are staff-only. */
export function BroadcasterLinkPrompts() {
  const {t} = useTranslation();
  const {team, membership} = useTeam();
  const {documents: broadcasts} = useQuery(
    membership.isBroadcaster
      ? createMissingLinkBroadcastsQuery(team.id, membership.userId)
      : null,
  );
  return broadcasts
    .filter(
      ({platform, createdAt}) =>
        !isExpired(
          {availableUntil: getLiveVideoExpiry(platform, createdAt)},
          Date.now(),
        ),
    )
    .map(({id, eventId, title}) => (
      <MissingLinkBanner
        key={id}
        replayId={id}
        eventId={eventId}
        message={t('media.facebookLink.missingForBroadcast', {title})}
      />
    ));
}
