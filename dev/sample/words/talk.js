import {readTable} from './readTable.js';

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

/** Questions and remarks, each with what the maker says back. */
export const SMALL_TALK = readTable('smallTalk').map(Object.values);
