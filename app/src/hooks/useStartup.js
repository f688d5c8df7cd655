import {useEffect, useState} from 'react';
import {startApp} from '../state/startup';

/** Starts the app, and says when its first screen can be drawn. */
export const useStartup = () => {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    const starting = startApp();
    starting.then(() => setIsStarted(true));
    return () => {
      starting.then(stop => stop());
    };
  }, []);
  return isStarted;
};
