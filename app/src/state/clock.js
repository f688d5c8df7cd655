import {create} from 'zustand';
import {dayOf} from '../../../domain/days.js';
import {serverAnswered} from '../services/api';
import {MINUTE} from '../utils/dates';
import {createDeviceStore, whenRestored} from './keptStore';

// A smaller difference is only the time that a reply took to arrive.
const TOLERANCE = 2000;

const offsetStore = createDeviceStore('clock', {offset: 0});

/** Epoch milliseconds by the server's clock, whatever the device's says. */
export const serverNow = () => Date.now() + offsetStore.getState().offset;

const read = () => {
  const now = serverNow();
  return {now, today: dayOf(now)};
};

const useClock = create(read);

/** The server's time, renewed each minute. */
export const useNow = () => useClock(clock => clock.now);

export const useToday = () => useClock(clock => clock.today);

let timer;

export const tickClock = () => {
  clearTimeout(timer);
  useClock.setState(read());
  timer = setTimeout(tickClock, MINUTE - (serverNow() % MINUTE));
};

export const startClock = async () => {
  await whenRestored(offsetStore);
  tickClock();
  const stopListening = serverAnswered.listen(time => {
    const hasNewDayBegun = dayOf(time) > useClock.getState().today;
    if (hasNewDayBegun || Math.abs(time - serverNow()) > TOLERANCE) {
      offsetStore.setState({offset: time - Date.now()});
      tickClock();
    }
  });
  return () => {
    stopListening();
    clearTimeout(timer);
  };
};
