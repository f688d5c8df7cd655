import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';

// Android tells of its keyboard only afterwards.
const [SHOW, HIDE] =
  Platform.OS === 'ios'
    ? ['keyboardWillShow', 'keyboardWillHide']
    : ['keyboardDidShow', 'keyboardDidHide'];

/** The height of a phone's keyboard: 0 while it is hidden, and in a browser. */
export const useKeyboardHeight = () => {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW, event =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(HIDE, () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return height;
};
