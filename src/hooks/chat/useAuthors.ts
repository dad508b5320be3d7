import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {isStaff} from '../../../domain/teams/permissions';
import {useMembers} from '../teams/useMembers';
import {usePrefetchedAuthors} from './useLatestAuthors';

export interface Author {
  displayName: string;
  /** "Coach" or "Manager". It is `null` for anyone else. */
  roleLabel: string | null;
}

/** Returns a function that describes a user, who may have left the team. */
export function useAuthors(): (userId: string) => Author {
  const {t} = useTranslation();
  const {memberByUserId, isSynced} = useMembers();
  const prefetchedAuthors = usePrefetchedAuthors();
  return useCallback(
    userId => {
      const member =
        memberByUserId.get(userId) ??
        prefetchedAuthors?.find(author => author.userId === userId);
      if (!member) {
        return {
          displayName: t(
            isSynced ? 'chat.thread.formerMember' : 'chat.thread.unknownMember',
          ),
          roleLabel: null,
        };
      }
      return {
        displayName: member.displayName,
        roleLabel: isStaff(member) ? t(`common.roles.${member.role}`) : null,
      };
    },
    [memberByUserId, prefetchedAuthors, isSynced, t],
  );
}
