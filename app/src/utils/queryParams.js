/** An address's query. React Native's URL misreads custom schemes. */
export const queryParamsOf = url => {
  const pairs = url.split('#')[0].matchAll(/[?&]([^=&]+)=([^&]*)/g);
  try {
    return Object.fromEntries(
      [...pairs].map(([, name, value]) => [
        name,
        decodeURIComponent(value.replace(/\+/g, ' ')),
      ]),
    );
  } catch {
    // Any app can send us a link, well formed or not.
    return {};
  }
};
