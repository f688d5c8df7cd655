// What can be said of any product.

export const AUDIENCE_TAGLINES = [
  '{subject} for {audience}',
  'Simple {subject} for {audience}',
  '{subject}, rethought for {audience}',
  'No-fuss {subject} for {audience}',
  '{subject} made for {audience}',
  'Better {subject} for {audience}',
];

export const GREETINGS = [
  'Hello! I made {name} because nothing else got {subject} right for me. Ask me anything.',
  '{name} took seven months of evenings. I am here all day and would love to hear what is missing.',
  'Launch day at last. If anything in {name} confuses you, that is a bug and I want to know.',
  'Thanks for stopping by. Blunt feedback on {name} is very welcome.',
  'Forty testers shaped this first version of {name}. Thank you, all of you.',
];

export const QUESTIONS = [
  [
    'Can I get my data out again?',
    'Everything, in open formats, from one button.',
  ],
  [
    'How long did this take to build?',
    'Five months, and two of those went on taking things out.',
  ],
  [
    'What is next on your list?',
    'Whatever comes up most in this thread, honestly.',
  ],
  [
    'How did you find your first users?',
    'I wrote to thirty people by hand. Nine still use it.',
  ],
  ['Is there a dark mode?', 'Yes, it follows your system.'],
  [
    'What was the hardest part?',
    'Making the first minute simple. I rewrote it four times.',
  ],
  [
    'Are you working on {name} full time?',
    'Three days a week for now. More if today goes well.',
  ],
];

/** Each with what the maker says back, when they do. */
export const REMARKS = [
  ['Congratulations on the launch, {maker}!', 'Thank you, {author}!'],
  [
    'I have been in the beta since the start and it keeps getting better.',
    'Your bug reports are half the reason.',
  ],
  [
    'Set it up over one coffee. No surprises, which is high praise.',
    'That is exactly what I hoped for.',
  ],
  [
    'I did not expect to have opinions about {subject} today, but here we are.',
    'Welcome to my whole year.',
  ],
  [
    'The name made me click and the demo made me stay.',
    'The name took longer than the demo.',
  ],
  [
    'Small thing: the second link in your footer is broken.',
    'Fixed. Thanks for spotting it, {author}.',
  ],
  [
    'So quick. Nothing ever seems to load.',
    'A lot of work went into that, so thank you for noticing.',
  ],
  [
    'Just sent this to a friend who was complaining about {subject} last week.',
    'Tell them to write to me if they get stuck.',
  ],
  ['I like how much you left out.', 'Saying no was the hard part.'],
  [
    'A short video on the home page would help. It took me a minute to get it.',
    'Fair point. I will record one tonight.',
  ],
  [
    'I nearly built this myself last year. Glad that I no longer have to.',
    'I would love to hear what yours would have done differently.',
  ],
  [
    'Clear pricing on the front page. More of this, please.',
    'I hate hunting for it too.',
  ],
  [
    'Switched to {name} this morning and have not looked back.',
    'That made my day.',
  ],
  [
    'The welcome screens could be shorter, but the rest is lovely.',
    'Agreed. Two of them are going this week.',
  ],
  [
    'I wrote in with a question and {maker} answered in ten minutes.',
    'It was a good question!',
  ],
  [
    'Not for me, but I know three people who need it.',
    'I will happily take all three.',
  ],
  [
    'You can tell that this was made by someone who uses it.',
    'Every single day.',
  ],
  [
    'Been following the progress for months. Well done on shipping.',
    'Thanks for sticking around, {author}.',
  ],
];
