import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  banTerm,
  refuseBanned,
} from '../../../server/features/screening/index.js';
import {useTestServer} from '../../support/server.js';

const {context} = await useTestServer();

const RULES = {
  'a word matches whole, whatever its case, accents or width': {
    term: 'Spam',
    refused: [
      'SPAM!',
      'spám',
      'ｓｐａｍ',
      'sp\u200bam',
      'anti-spam',
      'my_spam',
    ],
    allowed: ['spammer', 'antispam'],
  },
  'a phrase matches across any spacing or punctuation': {
    term: 'free money',
    refused: ['Free\n\nmoney', 'free-money'],
    allowed: ['free of money', 'carefree money'],
  },
  'a word in a script without spaces matches inside a sentence': {
    term: '赌场',
    refused: ['欢迎来到赌场玩'],
    allowed: ['市场'],
  },
  'a domain covers its subdomains, in links and in passing': {
    term: '*.bad.example',
    refused: [
      'https://BAD.example/x',
      'See www.bad.example.',
      '(me@bad.example)',
      'so...bad.example',
      'http://bad%2Eexample',
    ],
    allowed: ['notbad.example', 'bad.example.org', 'a bad example'],
  },
  'an international domain matches in both its spellings': {
    term: 'böse.example',
    refused: ['böse.example', 'https://xn--bse-sna.example/'],
    allowed: ['bose.example'],
  },
};

for (const [rule, {term, refused, allowed}] of Object.entries(RULES)) {
  test(rule, async () => {
    await banTerm(context, term);
    for (const body of refused) {
      await assert.rejects(
        refuseBanned(context, {body}),
        {status: 422, field: 'body'},
        body,
      );
    }
    for (const body of allowed) {
      await assert.doesNotReject(refuseBanned(context, {body}), body);
    }
  });
}

test('a term with no word in it, or one already banned, is refused', async () => {
  await assert.rejects(banTerm(context, '?!'), {status: 422});
  await banTerm(context, 'spam');
  await assert.rejects(banTerm(context, ' SPAM '), {status: 409});
});
