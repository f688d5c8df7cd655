import {Fragment, useEffect, useState} from 'react';
import {Animated} from 'react-native';
import {HAS_NATIVE_DRIVER, useMotion} from '../../hooks/useMotion';

const PULSE = {duration: 700, useNativeDriver: HAS_NATIVE_DRIVER};

/** Stands in for content that is loading: its children, `count` times, pulsing. */
const Skeleton = ({count = 1, style, children}) => {
  const {isReduced} = useMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isReduced) {
      return;
    }
    const pulse = Animated.loop(
      Animated.sequence(
        [0.55, 1].map(toValue => Animated.timing(opacity, {...PULSE, toValue})),
      ),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[style, {opacity}]}>
      {Array.from({length: count}, (_, index) => (
        <Fragment key={index}>{children}</Fragment>
      ))}
    </Animated.View>
  );
};

export default Skeleton;
