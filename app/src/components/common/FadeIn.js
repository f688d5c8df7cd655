import {useEffect, useState} from 'react';
import {Animated} from 'react-native';
import {HAS_NATIVE_DRIVER, useMotion} from '../../hooks/useMotion';

/** Fades its children in when it appears. */
const FadeIn = ({children}) => {
  const {quick} = useMotion();
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: quick,
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();
  }, [opacity, quick]);
  return <Animated.View style={{opacity}}>{children}</Animated.View>;
};

export default FadeIn;
