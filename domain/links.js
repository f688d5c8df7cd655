const HAS_SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
const PUBLIC_HOST = /^([a-z\d_-]+\.)+[a-z][a-z\d-]+\.?$/;

/**
 * The http or https address that someone meant by `text`, or null.
 * `example.com` means `https://example.com/`.
 */
export const parseLink = text => {
  try {
    const url = new URL(HAS_SCHEME.test(text) ? text : `https://${text}`);
    const isWebsite =
      ['http:', 'https:'].includes(url.protocol) &&
      PUBLIC_HOST.test(url.hostname) &&
      // `bank.com@evil.com` reads as another site than the one it opens.
      !url.username &&
      !url.password;
    return isWebsite ? url.href : null;
  } catch {
    return null;
  }
};
