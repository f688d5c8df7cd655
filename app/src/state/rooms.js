import {create} from 'zustand';
import {roomChanged} from '../services/live';

/** `{[room]: true}` for each room whose events are arriving. */
export const useJoinedRooms = create(() => ({}));

roomChanged.listen((room, {isJoined}) =>
  useJoinedRooms.setState(
    ({[room]: before, ...others}) =>
      isJoined ? {...others, [room]: true} : others,
    true,
  ),
);
