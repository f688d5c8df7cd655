import {accountService} from '../services/accountService';
import {signOutAfter} from '../state/account';
import {showToast} from '../state/toast';
import {useWrite} from './useWrite';

const DELETION = {
  request: async () => {
    await signOutAfter(accountService.delete);
    showToast('Your account has been deleted.');
  },
  // A toast would lie under the dialog.
  isShownInPlace: () => true,
};

export const useDeleteAccount = () => useWrite(DELETION);
