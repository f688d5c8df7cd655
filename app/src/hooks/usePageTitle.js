import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Names the screen in a browser's tab and history. */
export const usePageTitle = title => {
  const navigation = useNavigation();
  useEffect(() => {
    if (title) {
      navigation.setOptions({title});
    }
  }, [navigation, title]);
};
