const fading = (age, days) => Math.exp(-Math.max(age, 0) / days);

// `age` is how many days a board lies before the day that the sample was made.
export const SIZES = {
  usual: {
    memberCount: 5000,
    mostFollowers: 1100,
    daysOfActivity: 2,
    launchCount: (age, random) =>
      Math.round((2 + 19 * fading(age, 410)) * random.between(0.85, 1.15)),
    winningVotes: (age, random) =>
      (7 + 17 * fading(age, 500) + 290 * fading(age, 26)) *
      random.between(0.7, 1.3),
    breakoutVotes: (age, random) =>
      random.chance(0.04) ? random.between(200, 900) * fading(age, 900) : 0,
  },
  large: {
    memberCount: 100_000,
    mostFollowers: 8000,
    daysOfActivity: 365,
    launchCount: () => 50,
    winningVotes: (age, random) => random.between(90, 190),
    breakoutVotes: (age, random) =>
      random.chance(0.04) ? random.between(200, 900) : 0,
    hasExtremes: true,
  },
};
