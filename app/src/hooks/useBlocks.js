import {useInfiniteQuery} from '@tanstack/react-query';
import {blockService} from '../services/blockService';
import {recordBlock} from '../state/blocks';
import {usePersonalKey} from '../state/queryClient';
import {useHasRelation} from '../state/relations';
import {showToast} from '../state/toast';
import {write} from '../state/writes';
import {pagedQuery} from '../utils/pages';

const blockWrite = (request, isBlocked) => member =>
  write({
    request: () => request(member.id),
    onSuccess: () => {
      recordBlock(member.id, isBlocked);
      showToast(
        `${isBlocked ? 'Blocked' : 'Unblocked'} ${member.displayName}.`,
      );
    },
  });

export const blockMember = blockWrite(blockService.add, true);

export const unblockMember = blockWrite(blockService.remove, false);

export const useIsBlocked = memberId => useHasRelation('blockedIds', memberId);

export const useBlockedMembers = () =>
  useInfiniteQuery(pagedQuery(usePersonalKey('blocks'), blockService.list));
