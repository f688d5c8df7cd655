import {MAX_IMAGE_BYTES} from '../../../domain/fields.js';
import {imageTooLarge} from '../../platform/images.js';
import {settingName} from '../../platform/providerSettings.js';
import {adoptAvatar} from '../members/index.js';

const TIMEOUT_MS = 3000;

const download = async url => {
  const response = await fetch(url, {
    // A redirect could lead off the provider's image host.
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`The avatar request got status ${response.status}`);
  }
  const chunks = [];
  let size = 0;
  for await (const chunk of response.body) {
    size += chunk.length;
    if (size > MAX_IMAGE_BYTES) {
      throw imageTooLarge();
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
};

/** Copies a new member's picture from their provider. It never fails a sign-in. */
export const takeAvatar = async (context, memberId, {provider, avatarUrl}) => {
  const imageHost = context.settings[settingName(provider, 'AVATAR_ORIGIN')];
  const url = URL.parse(avatarUrl);
  if (!url || url.origin !== new URL(imageHost).origin) {
    return;
  }
  try {
    await adoptAvatar(context, memberId, await download(url));
  } catch (err) {
    context.log.warn({err, provider}, "A provider's avatar was left out");
  }
};
