import {PROVIDER_NAMES} from '../../../../domain/providers.js';
import {Refusal} from '../../../platform/errors.js';
import {
  PROVIDER_SETUP,
  settingName,
} from '../../../platform/providerSettings.js';
import {isLoopback, wrongSetting} from '../../../platform/settings.js';
import {apple} from './apple.js';
import {connect} from './connect.js';
import {github} from './github.js';
import {google} from './google.js';
import {x} from './x.js';

const DIALECTS = {apple, google, github, x};

const isSafeAddress = address => {
  const url = URL.parse(address);
  return (
    url?.protocol === 'https:' ||
    (url?.protocol === 'http:' && isLoopback(url.hostname))
  );
};

/** A provider's settings without their prefix, or null while it is off. */
const readSetup = (settings, id) => {
  const {credentials, addresses} = PROVIDER_SETUP[id];
  const setup = Object.fromEntries(
    [...credentials, ...Object.keys(addresses)].map(key => [
      key,
      settings[settingName(id, key)]?.trim(),
    ]),
  );
  const given = credentials.find(key => setup[key]);
  const missing = credentials.find(key => !setup[key]);
  const unsafe = Object.keys(addresses).find(key => !isSafeAddress(setup[key]));
  if (given && missing) {
    throw wrongSetting(
      settingName(id, missing),
      `set along with ${settingName(id, given)}`,
    );
  }
  if (unsafe) {
    throw wrongSetting(settingName(id, unsafe), 'an https:// address');
  }
  return given ? setup : null;
};

const connectAll = settings => {
  const providers = new Map();
  for (const [id, name] of Object.entries(PROVIDER_NAMES)) {
    const setup = readSetup(settings, id);
    if (setup) {
      const callbackUrl = `${settings.PUBLIC_URL}/api/auth/${id}/callback`;
      const calls = connect(setup, DIALECTS[id](setup), callbackUrl);
      providers.set(id, {id, name, ...calls});
    }
  }
  return providers;
};

const bySettings = new WeakMap();

/** The providers that are switched on, by id. Refuses a half-set one. */
export const readProviders = ({settings}) => {
  if (!bySettings.has(settings)) {
    bySettings.set(settings, connectAll(settings));
  }
  return bySettings.get(settings);
};

export const listProviders = context => [...readProviders(context).keys()];

export const findProvider = (context, id) => {
  const provider = readProviders(context).get(id);
  if (!provider) {
    throw new Refusal(
      404,
      'not_found',
      "That way to sign in isn't set up on this server.",
    );
  }
  return provider;
};
