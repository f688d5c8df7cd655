import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';

// Android tells of its keyboard only afterwards.
const [SHOW, HIDE] =
  Platform.OS === 'ios'
    ? ['keyboardWillShow', 'keyboardWillHide']
    : ['keyboardDidShow', 'keyboardDidHide'];

/** Whether a phone's keyboard is on screen, where it covers the home bar. */
export const useIsKeyboardOpen = () => {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW, () => setIsOpen(true)),
      Keyboard.addListener(HIDE, () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isOpen;
};
