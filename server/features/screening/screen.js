import {refuseProblems} from '../../platform/fields.js';
import {listBannedTerms} from './list.js';
import {hostsIn, plainWords} from './terms.js';

const findIn = (text, banned) => {
  const words = ` ${plainWords(text)} `;
  const hosts = hostsIn(text);
  return banned.find(({term, kind}) =>
    kind === 'domain'
      ? hosts.some(host => `.${host}`.endsWith(`.${term}`))
      : words.includes(` ${term} `),
  );
};

const describe = ({term, kind}) =>
  kind === 'domain'
    ? `Links to ${term} aren't allowed on Sunup.`
    : `"${term}" isn't allowed on Sunup. Remove it and try again.`;

/** What to say about each of `texts` that holds a banned word or domain. */
export const findBannedProblems = async (context, texts) => {
  const banned = await listBannedTerms(context);
  const problems = {};
  for (const [field, text] of Object.entries(texts)) {
    const found = text && banned.length > 0 && findIn(text, banned);
    if (found) {
      problems[field] = describe(found);
    }
  }
  return problems;
};

/** Throws a 422 that names the first of `{field: text}` with something banned. */
export const refuseBanned = async (context, texts) =>
  refuseProblems(await findBannedProblems(context, texts));
