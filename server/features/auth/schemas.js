import {PROVIDER_NAMES} from '../../../domain/providers.js';
import * as schema from '../../platform/schemas.js';

const shortText = {...schema.text, maxLength: 2048};
const given = {...shortText, minLength: 1};

export const providerId = schema.oneOf(Object.keys(PROVIDER_NAMES));

export const params = schema.object({provider: providerId});

export const startSchema = {
  params,
  body: schema.object({client: schema.oneOf(['phone', 'web'])}),
  response: {
    200: schema.object({
      authorizeUrl: schema.text,
      verifier: schema.text,
      state: schema.text,
    }),
  },
};

export const providerAnswer = schema.object(
  {},
  {code: shortText, state: shortText, error: shortText, user: shortText},
);

export const finishBody = schema.object({
  code: given,
  state: given,
  verifier: given,
});
