import {sign, unsign} from '@fastify/cookie';
import {Refusal} from '../../platform/errors.js';
import {encodeImage} from '../../platform/images.js';

// A page can't refill a file field. So that a form which comes back keeps its
// logo, the small encoded copy rides in a hidden field, signed as our own work.

const keyOf = context => context.secretFor('kept logos');

/** Moves a chosen file into the form's hidden field. Returns its problem, if any. */
export const keepUploadedLogo = async (context, {body, upload}) => {
  if (body.has('removeLogo')) {
    body.delete('keptLogo');
  }
  if (!upload) {
    return undefined;
  }
  try {
    const logo = await encodeImage(upload, {fit: 'contain', field: 'logo'});
    body.set('keptLogo', sign(logo.toString('base64url'), keyOf(context)));
    body.delete('removeLogo');
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) {
      return error.message;
    }
    throw error;
  }
};

export const readKeptLogo = (context, form) => {
  const {valid, value} = unsign(form.get('keptLogo') ?? '', keyOf(context));
  return valid ? Buffer.from(value, 'base64url') : undefined;
};
