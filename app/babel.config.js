const DEMO_URL = 'http://127.0.0.1:4000';

/** A release must name its server; a debug build falls back to the demo. */
const readServerUrl = isRelease => {
  const url = URL.parse(
    process.env.SUNUP_SERVER_URL || (isRelease ? '' : DEMO_URL),
  );
  if (
    url?.href !== `${url?.origin}/` ||
    (isRelease && url.protocol !== 'https:')
  ) {
    throw new Error(
      "SUNUP_SERVER_URL must be the server's https:// address, with no path.",
    );
  }
  return url.origin;
};

module.exports = api => ({
  presets: ['babel-preset-expo'],
  // Each test file has a server of its own, so tests read the address as they run.
  plugins: api.env('test')
    ? []
    : [
        [
          'transform-define',
          {
            'process.env.SUNUP_SERVER_URL': readServerUrl(
              api.env('production'),
            ),
          },
        ],
      ],
});
