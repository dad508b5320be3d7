import {useTranslation} from 'react-i18next';
import {useAuthors} from '../../../hooks/chat/useAuthors';
import {useBlocking} from '../../../hooks/chat/useBlocking';
import {Avatar} from '../../ui/Avatar';
import {Button} from '../../ui/Button';
import {ListRow} from '../../ui/ListRow';
import {Sheet, type SheetProps} from '../../ui/Sheet';
import {Typography} from '../../ui/Typography';

export function BlockedMembersSheet(
  sheetProps: Pick<SheetProps, 'isVisible' | 'onClose'>,
) {
  const {t} = useTranslation();
  const getAuthor = useAuthors();
  const {blockedUserIds, unblockUser} = useBlocking();
  const isEmpty = blockedUserIds.length === 0;
  return (
    <Sheet {...sheetProps} title={t('chat.blocking.title')} isPadded={isEmpty}>
      {isEmpty && (
        <Typography color="textSecondary">
          {t('chat.blocking.empty')}
        </Typography>
      )}
      {blockedUserIds.map(userId => {
        const {displayName} = getAuthor(userId);
        return (
          <ListRow
            key={userId}
            title={displayName}
            leading={<Avatar name={displayName} />}
            trailing={
              <Button
                label={t('chat.blocking.unblock')}
                accessibilityLabel={t('chat.blocking.unblockMember', {
                  name: displayName,
                })}
                variant="secondary"
                onPress={() => unblockUser(userId)}
              />
            }
          />
        );
      })}
    </Sheet>
  );
}
