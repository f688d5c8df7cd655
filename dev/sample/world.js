import {FIRST_DAY, shiftDay, startOfDay} from '../../domain/days.js';
import {idFor} from './random.js';
import {SIZES} from './sizes.js';

const SHARE_THERE_FROM_THE_START = 0.2;

export const OPENING = startOfDay(shiftDay(FIRST_DAY, -30));

const memberIds = [];

/** The made-up members are numbered in the order that they joined. */
export const memberIdOf = number =>
  (memberIds[number] ??= idFor('member', number));

/** What every part of a sample is worked out from. */
export const createWorld = ({sizeName, madeOn}) => {
  const size = SIZES[sizeName];
  const {memberCount} = size;
  const founders = memberCount * SHARE_THERE_FROM_THE_START;
  const msPerJoin = (startOfDay(madeOn) - OPENING) / (memberCount - founders);
  return {
    ...size,
    madeOn,
    joinedAt: number =>
      new Date(Number(OPENING) + Math.max(number - founders, 0) * msPerJoin),
    membersBy: time =>
      Math.min(
        Math.floor(founders + (time - OPENING) / msPerJoin),
        memberCount,
      ),
  };
};
