export const REPORT_TARGET_TYPES = ['product', 'comment', 'user'];

/** Why something may be reported, with each reason's name on screen. */
export const REPORT_REASONS = {
  spam: 'Spam',
  abuse: 'Abuse',
  offtopic: 'Off-topic',
  other: 'Other',
};
