import {useEffect, useEffectEvent} from 'react';
import {watchPushes} from '../state/pushes';
import {useOpenLink} from './useOpenLink';

/** Shows pushes and opens what they point to. Called once, at the root. */
export const usePushes = () => {
  const openLink = useEffectEvent(useOpenLink());
  useEffect(() => watchPushes(link => openLink(link)), []);
};
