import {create} from 'zustand';
import {returnProblem} from '../../../domain/providers.js';
import {ApiError, OFFLINE} from '../services/api';
import {browser} from '../services/browser';
import {storage} from '../services/storage';
import {queryParamsOf} from '../utils/queryParams';
import {isOffline} from './connectivity';
import {showToast} from './toast';

const ATTEMPT_KEY = 'personal:attempt';

const flows = new Map();
const exchanges = new Map();
const useFlow = create(() => ({provider: null}));

/** The provider whose page or exchange is under way, or null. */
export const useBusyProvider = () => useFlow(flow => flow.provider);

const whileBusy = async (provider, work) => {
  useFlow.setState({provider});
  try {
    await work();
  } catch (error) {
    showToast(
      error instanceof ApiError ? error.message : returnProblem('failed'),
    );
  } finally {
    useFlow.setState({provider: null});
  }
};

const exchange = async ({code, state, error}) => {
  const attempt = await storage.read(ATTEMPT_KEY);
  const problem = error && returnProblem(error);
  if (!state || attempt?.state !== state) {
    return;
  }
  await storage.remove(ATTEMPT_KEY);
  const {purpose, provider, verifier, extra} = attempt;
  const flow = flows.get(purpose);
  flow.onReturn?.(extra);
  if (code) {
    await whileBusy(provider, () =>
      flow.finish(provider, {code, state, verifier}, extra),
    );
  } else if (problem) {
    showToast(problem);
  }
};

// Android reports one return twice: as the tab's result and as a link.
const handleReturn = url => {
  const params = queryParamsOf(url);
  if (!exchanges.has(params.state)) {
    exchanges.set(
      params.state,
      exchange(params).finally(() => exchanges.delete(params.state)),
    );
  }
  return exchanges.get(params.state);
};

export const watchProviderReturns = () => browser.watchReturns(handleReturn);

/**
 * Defines a visit to a provider's page, and returns `(provider, extra)` to begin
 * one. `start(provider, client)` gives `{authorizeUrl, verifier, state}`;
 * `onReturn(extra)` runs when the visitor is back, and then, unless they
 * cancelled, `finish(provider, {code, state, verifier}, extra)`. The attempt is
 * stored meanwhile, since the page or the process may not survive the visit.
 */
export const defineProviderFlow = (purpose, flow) => {
  flows.set(purpose, flow);
  return (provider, extra) =>
    whileBusy(provider, async () => {
      if (isOffline()) {
        throw new ApiError(OFFLINE);
      }
      const {authorizeUrl, verifier, state} = await flow.start(
        provider,
        browser.client,
      );
      await storage.write(ATTEMPT_KEY, {
        purpose,
        provider,
        state,
        verifier,
        extra,
      });
      const returnUrl = await browser.authorize(authorizeUrl);
      if (returnUrl) {
        await handleReturn(returnUrl);
      }
    });
};
