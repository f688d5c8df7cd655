import {isIPv6} from 'node:net';
import proxyAddr from '@fastify/proxy-addr';
import envSchema from 'env-schema';
import {invalid} from './errors.js';
import {PROVIDER_SETTINGS} from './providerSettings.js';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

// A description finishes the sentence "NAME must be …".
const SETTINGS = {
  PORT: {
    type: 'integer',
    minimum: 1,
    maximum: 65535,
    default: 4000,
    description: 'a number from 1 to 65535',
  },
  HOST: {type: 'string', default: '127.0.0.1'},
  PUBLIC_URL: {type: 'string'},
  DATA_DIR: {type: 'string', default: 'sunup-data'},
  DATABASE_URL: {
    type: 'string',
    pattern: '^postgres(ql)?://',
    description: 'a postgres:// address',
  },
  TRUSTED_PROXIES: {type: 'string'},
  RATE_LIMIT_SCALE: {
    type: 'number',
    exclusiveMinimum: 0,
    default: 1,
    description: 'a number above 0',
  },
  LOG_LEVEL: {
    enum: ['debug', 'info', 'warn', 'error', 'silent'],
    default: 'info',
    description: 'debug, info, warn, error or silent',
  },
  OPERATOR_NAME: {type: 'string'},
  CONTACT_EMAIL: {
    type: 'string',
    pattern: '^[^\\s@]+@[^\\s@]+$',
    description: 'an email address',
  },
  ...PROVIDER_SETTINGS,
};

export const wrongSetting = (name, expected) =>
  invalid(`${name} must be ${expected}.`);

export const isLoopback = hostname => LOOPBACK.test(hostname);

const readPublicUrl = ({PUBLIC_URL, HOST, PORT}) => {
  const host = isIPv6(HOST) ? `[${HOST}]` : HOST;
  const url = URL.parse(PUBLIC_URL ?? `http://${host}:${PORT}`);
  const isSafe =
    url?.protocol === 'https:' ||
    (url?.protocol === 'http:' && isLoopback(url.hostname));
  if (!isSafe || url.href !== `${url.origin}/`) {
    throw wrongSetting(
      'PUBLIC_URL',
      'the https:// address that visitors use, with no path',
    );
  }
  return url.origin;
};

const readTrustedProxies = ({TRUSTED_PROXIES = ''}) => {
  const proxies = TRUSTED_PROXIES.split(/[\s,]+/).filter(Boolean);
  try {
    proxyAddr.compile(proxies);
  } catch {
    throw wrongSetting(
      'TRUSTED_PROXIES',
      "your proxies' addresses or ranges, such as 127.0.0.1,10.0.0.0/8",
    );
  }
  return proxies;
};

/** Checks `env` against `properties`. An empty value counts as unset. */
export const parseSettings = (properties, env) => {
  const data = Object.fromEntries(
    Object.entries(env).filter(([, value]) => value !== ''),
  );
  try {
    return envSchema({schema: {type: 'object', properties}, data, env: false});
  } catch (error) {
    const name = error.errors[0].instancePath.slice(1);
    throw wrongSetting(name, properties[name].description);
  }
};

export const readSettings = env => {
  const settings = parseSettings(SETTINGS, env);
  return {
    ...settings,
    PUBLIC_URL: readPublicUrl(settings),
    TRUSTED_PROXIES: readTrustedProxies(settings),
  };
};
