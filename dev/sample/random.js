import {hash} from 'node:crypto';
import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

const SEED = 'sunup';

const digestOf = key => hash('md5', [SEED, ...key].join(' '));

export const idFor = (...key) => digestOf(key).slice(0, 12);

/** Choices that depend only on `key`, so any part of the sample can be made alone. */
export const randomFor = (...key) => {
  const generator = xoroshiro128plus(parseInt(digestOf(key).slice(-8), 16));
  const fraction = () => uniformFloat64(generator);
  const between = (low, high) => low + fraction() * (high - low);
  const below = limit => Math.floor(fraction() * limit);
  const distinctBelow = (limit, count) => {
    const chosen = new Set();
    while (chosen.size < Math.min(count, limit)) {
      chosen.add(below(limit));
    }
    return [...chosen];
  };
  return {
    fraction,
    between,
    below,
    distinctBelow,
    chance: probability => fraction() < probability,
    pick: items => items[below(items.length)],
    some: (items, count) =>
      distinctBelow(items.length, count).map(index => items[index]),
    time: (from, until) => new Date(between(Number(from), Number(until))),
  };
};
