import {useEffect, useEffectEvent} from 'react';
import {live, roomChanged} from '../services/live';
import {useJoinedRooms} from '../state/rooms';

/** Listens to one of the socket's events while the component is mounted. */
export const useLiveEvent = (event, listener) => {
  const onEvent = useEffectEvent(listener);
  useEffect(() => live.on(event, payload => onEvent(payload)), [event]);
};

/**
 * Stays in a room (none for null) and says whether its events are arriving.
 * `onRejoin` runs after a break, to fetch what was missed.
 */
export const useLiveRoom = (room, onRejoin) => {
  const catchUp = useEffectEvent(onRejoin);
  useEffect(() => {
    if (!room) {
      return;
    }
    const leave = live.watch(room);
    const stopListening = roomChanged.listen((changed, {missedEvents}) => {
      if (changed === room && missedEvents) {
        catchUp();
      }
    });
    return () => {
      stopListening();
      leave();
    };
  }, [room]);
  return useJoinedRooms(rooms => room in rooms);
};
