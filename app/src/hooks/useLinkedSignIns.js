import {useQuery} from '@tanstack/react-query';
import {PROVIDER_NAMES} from '../../../domain/providers.js';
import {accountService} from '../services/accountService';
import {authService} from '../services/authService';
import {defineProviderFlow} from '../state/providerFlow';
import {personalKey, queryClient, usePersonalKey} from '../state/queryClient';
import {useMemberId} from '../state/session';
import {showToast} from '../state/toast';
import {write} from '../state/writes';

const changeLink = (request, outcome) => (provider, proof) =>
  write({
    request: () => request(provider, proof),
    onSuccess: async me => {
      queryClient.setQueryData(personalKey('me'), me);
      // Back from the provider, a browser's first fetch is still under way.
      const list = {queryKey: personalKey('signIns')};
      await queryClient.cancelQueries(list);
      await queryClient.invalidateQueries(list);
      showToast(`${PROVIDER_NAMES[provider]} is ${outcome}.`);
    },
  });

export const linkProvider = defineProviderFlow('link', {
  start: accountService.startLink,
  finish: changeLink(accountService.finishLink, 'linked'),
});

export const unlinkProvider = changeLink(accountService.unlink, 'unlinked');

const fetchSignIns = async () => {
  const [{providers}, {items}] = await Promise.all([
    authService.providers(),
    accountService.signIns(),
  ]);
  return Object.keys(PROVIDER_NAMES)
    .map(provider => ({
      provider,
      identity: items.find(item => item.provider === provider),
      hasAnother: items.some(
        item => item.provider !== provider && providers.includes(item.provider),
      ),
    }))
    .filter(({provider, identity}) => identity || providers.includes(provider));
};

/** The query for each provider that is linked or could be. */
export const useLinkedSignIns = () =>
  useQuery({
    queryKey: usePersonalKey('signIns'),
    queryFn: fetchSignIns,
    enabled: Boolean(useMemberId()),
  });
