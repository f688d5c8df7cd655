import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';

/** Opens a product, profile or category in the current tab, or a day in Today. */
export const useOpen = () => {
  const navigation = useNavigation();
  return useMemo(() => {
    // The second tap of a double tap comes from a screen that is being left.
    const push = (name, params) =>
      navigation.isFocused() && navigation.push(name, params);
    return {
      product: (id, params) => push('Product', {id, ...params}),
      profile: idOrHandle => push('Profile', {idOrHandle}),
      category: idOrSlug => push('Category', {idOrSlug}),
      day: day =>
        navigation.navigate('TodayTab', {
          screen: 'Today',
          params: {day},
          pop: true,
        }),
      screen: push,
    };
  }, [navigation]);
};
