// What products of one broad field have in common. Each field's ideas are in
// the CSV file of its name.

const developers = {
  name: 'developers',
  commonCategories: ['developer-tools', 'open-source'],
  audiences: [
    'teams of one',
    'side projects',
    'small engineering teams',
    'indie developers',
    'busy maintainers',
    'early startups',
    "people who'd rather be coding",
  ],
  taglines: [
    '{subject} without the YAML',
    '{subject}, set up in five minutes',
    '{subject} at a price that stays flat',
    '{subject} you can run yourself',
    '{subject} with sensible defaults',
    'Boring, dependable {subject}',
    '{subject}, minus the sales call',
  ],
  stories: [
    'It began as a script that got copied into every project.',
    'Built after one outage too many.',
    'We used it at work for a year before tidying it up.',
    'The big tools assume a platform team. This one assumes you.',
    'Everything it does also works from the command line.',
  ],
  prices: [
    'Free for personal projects.',
    'One flat price for the whole team.',
    'Free to run yourself, or we can host it.',
  ],
  questions: [
    [
      'Can I run it on my own server?',
      'Yes, it is one container and one volume.',
    ],
    ['What is it written in?', 'Mostly Go, with SQLite underneath.'],
    [
      'Does it cope with a monorepo?',
      'It does. Settings can differ per folder.',
    ],
    [
      'Is there an API for all of this?',
      'Yes, the interface uses the same one.',
    ],
    ['Does it run on Arm?', 'Yes, that is what I develop on.'],
    [
      'Does it phone home?',
      'Only to check for updates, and you can turn that off.',
    ],
    ['Can the settings live in my repo?', 'Yes, in one short file.'],
  ],
  bios: [
    'Backend developer with too many side projects.',
    'I build the tools that I wish I had at my last job.',
    'Former on-call engineer, now sleeping well.',
    'Open-source maintainer and slow runner.',
    'Databases, terminals and strong tea.',
    'Writing small programs that do one thing.',
  ],
};

const creative = {
  name: 'creative',
  commonCategories: ['design-tools', 'creator-economy'],
  audiences: [
    'solo creators',
    'small studios',
    'people who are not designers',
    'weekend projects',
    'freelance creatives',
    'first-timers',
    'people on a deadline',
  ],
  taglines: [
    '{subject} with no learning curve',
    '{subject}, right in your browser',
    'A playful take on {subject}',
    '{subject} without the fiddly bits',
    'Polished {subject} in minutes',
    '{subject} with a personal touch',
    '{subject}, minus the subscription',
  ],
  stories: [
    'Made for our own studio first.',
    'The professional tools have four hundred buttons. This has nine.',
    'It started as a weekend experiment that friends kept borrowing.',
    'Whatever you make with it is yours, with no watermark.',
    'Shaped by six months of notes from forty testers.',
  ],
  prices: [
    'Pay once and keep it.',
    'Your first three projects are free.',
    'Free for students and teachers.',
  ],
  questions: [
    ['Does it work on a tablet?', 'Yes, and it is my favourite way to use it.'],
    ['Can I use it for client work?', 'Of course, on every plan.'],
    [
      'Are there templates to start from?',
      'A dozen so far, and you can save your own.',
    ],
    ['Can two of us work on one project?', 'Yes, just share the link.'],
    ['How far back does undo go?', 'All the way, even after you close it.'],
    ['Is there a tutorial?', 'A four-minute one opens on your first visit.'],
  ],
  bios: [
    'Designer who learned to code out of impatience.',
    'Making tools for people who make things.',
    'Illustrator by day, tinkerer by night.',
    'Type nerd. I notice your kerning.',
    'Half of a two-person studio.',
    'Sound, motion and the odd website.',
  ],
};

const everyday = {
  name: 'everyday',
  commonCategories: [],
  audiences: [
    'busy people',
    'complete beginners',
    'people who dislike apps',
    'the rest of us',
    'forgetful people',
    'real life',
    'people short on time',
  ],
  taglines: [
    '{subject} with no ads and no account',
    'A gentler approach to {subject}',
    '{subject} without the nagging',
    '{subject} in your pocket',
    '{subject}, made simple',
    'A small, friendly app for {subject}',
    '{subject}, minus the clutter',
  ],
  stories: [
    'Built for my own family, who are hard to please.',
    'There are no ads, and nothing about you is sold.',
    'I tried eleven other apps first.',
    'It is meant to be opened briefly and then put away.',
    'Made in the evenings, over one long winter.',
  ],
  prices: [
    'Free, with a tip jar.',
    'One small payment, no subscription.',
    'The basics are free for good.',
  ],
  questions: [
    ['Is it on Android too?', 'Yes, both came out this morning.'],
    ['Is there a widget?', 'In three sizes, and one for the lock screen.'],
    [
      'Does it work with large text?',
      'Yes, and with screen readers. Tell me if anything is off.',
    ],
    [
      'Will it move over to a new phone?',
      'Yes, it comes along with your usual backup.',
    ],
    ['Can I turn the reminders off?', 'They are off until you ask for them.'],
    ['Any plans for Spanish?', 'It is being translated now.'],
  ],
  bios: [
    'Making calm apps for everyday things.',
    'Parent of two, shipping during nap time.',
    'Former teacher, now an app maker.',
    'One small app a year, made with care.',
    'I like software that leaves you alone.',
    'Cyclist, cook and occasional programmer.',
  ],
};

const business = {
  name: 'business',
  commonCategories: ['startup-tools', 'productivity', 'automation'],
  audiences: [
    'one-person companies',
    'small teams',
    'busy founders',
    'small businesses',
    'bootstrappers',
    'teams under ten',
    'people who hate admin',
  ],
  taglines: [
    '{subject} without the spreadsheet',
    '{subject} with no per-seat pricing',
    '{subject}, ready in an afternoon',
    'Spend less of your week on {subject}',
    '{subject} without the busywork',
    'The easy way to handle {subject}',
    '{subject}, minus the enterprise',
  ],
  stories: [
    'It replaces the spreadsheet that ran our last company.',
    'Built with twelve small businesses who told us what to leave out.',
    'There is no sales call: sign up and start.',
    'We are two people, and we answer support ourselves.',
    'Most people are set up within a quarter of an hour.',
  ],
  prices: [
    'Thirty days free, with no card.',
    'One plan, everything included.',
    'Free while you are small.',
  ],
  questions: [
    [
      'Where is the data stored?',
      'In the EU or the US. You choose when you sign up.',
    ],
    [
      'Can I add a colleague?',
      'As many as you like, with three levels of access.',
    ],
    ['Does it have webhooks?', 'Yes, for every event, with retries.'],
    [
      'Can I run two businesses from one login?',
      'Yes, and they stay completely apart.',
    ],
    [
      'Will you help us move over?',
      'Gladly. Send an export and we do it the same day.',
    ],
    ['Can I remove your branding?', 'It is off from the start.'],
  ],
  bios: [
    'Bootstrapping, one customer at a time.',
    'Left consulting to build something of my own.',
    'Dull problems make good businesses.',
    'Second-time founder, first time enjoying it.',
    'I ran a shop for eight years. Now I make software for them.',
    'Marketer turned maker.',
  ],
};

export const FIELDS = [developers, creative, everyday, business];
