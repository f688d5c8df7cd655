import {isIPv6} from 'node:net';
import {join} from 'node:path';
import {invalid} from '../server/platform/errors.js';
import {
  isLoopback,
  parseSettings,
  wrongSetting,
} from '../server/platform/settings.js';

const POSTGRES_ADDRESS = /^postgres(ql)?:\/\//;

const DEMO_SETTINGS = {
  DEMO_DATABASE: {type: 'string'},
  DEMO_PROVIDER_PORT: {
    type: 'integer',
    minimum: 1,
    maximum: 65535,
    description: 'a port number',
  },
  DEMO_SAMPLE: {
    enum: ['usual', 'large', 'none'],
    default: 'usual',
    description: 'usual, large or none',
  },
};

// Anybody who reaches the demo can sign in as anybody.
const refuseRealUse = ({NODE_ENV, HOST}) => {
  if (NODE_ENV === 'production') {
    throw invalid(
      "The demo has test logins, so it won't run with NODE_ENV=production. Use sunup serve.",
    );
  }
  if (HOST && !isLoopback(isIPv6(HOST) ? `[${HOST}]` : HOST)) {
    throw wrongSetting('HOST', 'a loopback address for the demo');
  }
};

/** The demo's own settings, and the environment that its server is to read. */
export const readDemoSettings = env => {
  refuseRealUse(env);
  const {
    DEMO_SAMPLE: sample,
    DEMO_PROVIDER_PORT: providerPort,
    DEMO_DATABASE: database = join(import.meta.dirname, '.data', sample),
  } = parseSettings(DEMO_SETTINGS, env);
  const isPostgres = POSTGRES_ADDRESS.test(database);
  return {
    sample,
    providerPort,
    isInMemory: database === 'memory',
    serverEnv: {
      LOG_LEVEL: 'warn',
      OPERATOR_NAME: 'The Sunup demo',
      CONTACT_EMAIL: 'hello@sunup.example',
      ...env,
      DATABASE_URL: isPostgres ? database : '',
      DATA_DIR: isPostgres ? '' : database,
    },
  };
};
