import {accountService} from '../services/accountService';
import {signOutAfter} from '../state/account';
import {queryClient} from '../state/queryClient';
import {currentMemberId} from '../state/session';
import {showToast} from '../state/toast';
import {useWrite} from './useWrite';

// Public replies outlive a sign-out, but these name the member or count their votes.
const forgetPublicTraces = memberId => {
  queryClient.removeQueries({
    type: 'inactive',
    predicate: ({queryKey, state}) =>
      JSON.stringify([queryKey, state.data]).includes(memberId),
  });
  queryClient.invalidateQueries();
};

const DELETION = {
  request: async () => {
    const memberId = currentMemberId();
    await signOutAfter(accountService.delete);
    forgetPublicTraces(memberId);
    showToast('Your account has been deleted.');
  },
  // A toast would lie under the dialog.
  isShownInPlace: () => true,
};

export const useDeleteAccount = () => useWrite(DELETION);
