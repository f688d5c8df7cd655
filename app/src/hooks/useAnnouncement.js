import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a phone's screen reader say `message`, as `role="alert"` has a browser's. */
export const useAnnouncement = message =>
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
