const TRACKING_PARAMETER = /^(utm_.*|ref|via|source|fbclid|gclid)$/i;

/** One text for every spelling of a website: scheme, www and tracking aside. */
export const websiteKey = websiteUrl => {
  const {host, pathname, searchParams} = new URL(websiteUrl);
  // Store listings tell products apart by their query alone.
  const query = new URLSearchParams(
    [...searchParams].filter(([name]) => !TRACKING_PARAMETER.test(name)),
  );
  query.sort();
  const site = host.replace(/^www\.|\.$/g, '');
  const path = pathname.replace(/\/+$/, '').toLowerCase();
  return `${site}${path}${query.size > 0 ? `?${query}` : ''}`;
};
