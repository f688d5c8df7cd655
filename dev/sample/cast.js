import {MAKER, MEMBER, MODERATOR} from '../testLogins.js';
import {FIELDS} from './words/fields.js';
import {memberIdOf} from './world.js';

// The people and launches that a new demo opens on.

const [developers, creative, everyday, business] = FIELDS;

/** The first of the made-up members, one for each field. */
export const KNOWN_MAKERS = [
  {
    handle: 'teo',
    displayName: 'Teo Lindqvist',
    bio: 'Small, sharp tools for people who run their own servers.',
  },
  {
    handle: 'rin',
    displayName: 'Rin Sato',
    bio: 'I write a long newsletter and make quiet software for writers.',
  },
  {
    handle: 'adabrandt',
    displayName: 'Ada Brandt',
    bio: 'Apps that give you your attention back. Made in Leipzig.',
  },
  {
    handle: 'junkim',
    displayName: 'Jun Kim',
    bio: "Grew up behind the counter of my parents' shop. Still building for it.",
  },
];

export const [TEO, RIN, ADA, JUN] = [...KNOWN_MAKERS.keys()].map(memberIdOf);

export const TEST_BIOS = {
  [MEMBER.id]: 'Here every morning for something new to try.',
  [MAKER.id]:
    'Former accountant. I make money tools for people who work alone.',
  [MODERATOR.id]: 'Keeping the board fair and friendly.',
};

const solid = (icon, color) => ({icon, color, style: 'solid'});

/** `age` counts days before the sample was made. */
export const FEATURED_LAUNCHES = [
  {
    age: 0,
    votes: 214,
    name: 'Ledgerleaf',
    tagline: 'Bookkeeping for one-person companies',
    description:
      'Connect a bank, snap receipts, and see what you owe in tax as the year goes on.',
    categoryIds: ['accounting', 'freelancing'],
    makerIds: [MAKER.id],
    logo: solid('leaf', '15906b'),
    field: business,
    subject: 'bookkeeping',
    ownThreads: [
      [
        'Does it handle invoices in two currencies?',
        'Yes, at the rate of the day you were paid.',
      ],
      ['The tax estimate alone is worth it.'],
      ['Can my accountant get in?', 'There is a free read-only seat for them.'],
      ['Can I import last year from a spreadsheet?'],
    ],
  },
  {
    age: 0,
    votes: 187,
    name: 'Pinglet',
    tagline: 'Uptime checks that call you before your customers do',
    description:
      'Checks your site from six places every thirty seconds, and rings your phone when two of them agree that it is down.',
    categoryIds: ['monitoring'],
    makerIds: [TEO],
    logo: solid('pulse', '5b4bdb'),
    field: developers,
    subject: 'uptime checks',
    ownThreads: [
      [
        'Who gets the call if I sleep through it?',
        'The next person on your list, two minutes later.',
      ],
    ],
  },
  {
    age: 0,
    votes: 163,
    name: 'Quillbox',
    tagline: 'A calm editor for long newsletters',
    description:
      'One wide page with footnotes and an outline, and a preview of how each mail app will show it.',
    categoryIds: ['writing', 'email'],
    makerIds: [RIN, ADA],
    logo: solid('feather', 'd9466f'),
    field: creative,
    subject: 'newsletter writing',
    ownThreads: [
      [
        'Do the footnotes survive in email?',
        'They move to the end of each section, with links both ways.',
      ],
    ],
  },
  {
    age: 0,
    votes: 121,
    name: 'Tabletide',
    tagline: 'Turn any spreadsheet into an API',
    description:
      'Share a sheet and get JSON endpoints that follow every edit within a second.',
    categoryIds: ['apis', 'no-code'],
    logo: solid('waves', '1479d2'),
    field: developers,
    subject: 'spreadsheet APIs',
    ownThreads: [
      [
        'Can I keep some columns private?',
        'Yes, each key sees only the columns that you tick.',
      ],
    ],
  },
  {
    age: 0,
    votes: 96,
    name: 'Focusfox',
    tagline: 'A timer that blocks your feeds',
    description:
      'Start a session and the endless parts of your apps go blank. Messages and search keep working.',
    categoryIds: ['productivity', 'focus'],
    makerIds: [ADA],
    logo: solid('timer-sand', 'e5661c'),
    field: everyday,
    subject: 'focus timers',
    ownThreads: [
      ['Can it start by itself on weekdays?', 'Yes, set the hours once.'],
    ],
  },
  {
    age: 0,
    votes: 71,
    name: 'Cratewise',
    tagline: 'Stock counts for tiny shops',
    description:
      'Walk the shelves with your phone, and get the order for each supplier when you are done.',
    categoryIds: ['e-commerce', 'inventory'],
    makerIds: [JUN],
    logo: solid('package-variant-closed', '7a5a3a'),
    field: business,
    subject: 'stock counts',
    ownThreads: [
      [
        'What about things with no barcode?',
        'Tap their photo, or print a label from the app.',
      ],
    ],
  },
  {
    age: 2,
    votes: 377,
    name: 'Logloom',
    tagline: 'Search your logs from the terminal',
    description:
      'Weaves the logs of all your servers into one stream that you can filter as you type.',
    categoryIds: ['monitoring', 'cli-tools'],
    makerIds: [TEO],
    logo: solid('console', '24344f'),
    field: developers,
    subject: 'log search',
    ownThreads: [['Does it read rotated files?', 'Yes, compressed ones too.']],
  },
  {
    age: 3,
    votes: 642,
    name: 'Cronowl',
    tagline: 'Know when a nightly job goes quiet',
    description:
      'Each job checks in when it finishes. When one stays silent, you hear about it by breakfast.',
    categoryIds: ['monitoring', 'devops'],
    logo: solid('owl', '8a3fb8'),
    field: developers,
    subject: 'cron monitoring',
    ownThreads: [
      [
        'Can it tell when a job is just slow?',
        'Yes, it learns how long each one usually takes.',
      ],
    ],
  },
  {
    age: 5,
    votes: 518,
    name: 'Statuspine',
    tagline: 'A status page in one file',
    description:
      'Edit one file to open an incident. The page is static, so it stays up when nothing else does.',
    categoryIds: ['monitoring'],
    logo: solid('pine-tree', '0e8a8c'),
    field: developers,
    subject: 'status pages',
    ownThreads: [
      [
        'Can I post an update from my phone?',
        'Yes, anything that can edit the file will do.',
      ],
    ],
  },
  {
    age: 143,
    votes: 402,
    name: 'Duebell',
    tagline: 'Polite reminders for late invoices',
    description:
      'Writes to your client on the day an invoice falls due, and stops the moment that they pay.',
    categoryIds: ['invoicing', 'freelancing'],
    makerIds: [MAKER.id],
    logo: solid('bell', 'c77d0a'),
    field: business,
    subject: 'late invoices',
    ownThreads: [
      [
        'Do the reminders come from my address?',
        'Yes, in the same thread as the invoice.',
      ],
    ],
  },
  {
    age: 611,
    votes: 186,
    name: 'Ratecompass',
    tagline: 'Work out what to charge for a day',
    description:
      'Start from the life you want, add tax, holidays and quiet months, and get an honest day rate.',
    categoryIds: ['freelancing', 'personal-finance'],
    makerIds: [MAKER.id, JUN],
    logo: solid('compass', '2f55d4'),
    field: business,
    subject: 'day rates',
    ownThreads: [
      [
        'It says I should charge a third more. Is that normal?',
        'Very. Most people forget the unpaid weeks.',
      ],
    ],
  },
  {
    age: -3,
    votes: 240,
    name: 'Milewren',
    tagline: 'A mileage log that writes itself',
    description:
      'Matches your drives to the meetings in your calendar and adds them up for your tax return.',
    categoryIds: ['taxes', 'freelancing'],
    makerIds: [MAKER.id],
    logo: solid('bird', '0b7a9e'),
    field: business,
    subject: 'mileage logs',
    ownThreads: [
      [
        'Does it count trips by bike?',
        'Yes, at their own rate where there is one.',
      ],
    ],
  },
];
