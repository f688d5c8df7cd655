import {
  createContext,
  useContext,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {Animated, View} from 'react-native';
import {HAS_NATIVE_DRIVER, useMotion} from '../../hooks/useMotion';

/** A ref to the list's rows, by which a cell knows what it holds. */
export const RowsContext = createContext(null);

/** A FlashList cell that slides to its new place when its row changes rank. */
const SlidingCell = ({index, style, children, ...props}) => {
  const rowsRef = useContext(RowsContext);
  const {usual} = useMotion();
  const [shift] = useState(() => new Animated.Value(0));
  const last = useRef(null);
  const {top} = style;

  useLayoutEffect(() => {
    const before = last.current;
    const id = rowsRef.current[index]?.id;
    last.current = {id, index, top};
    // A cell that is recycled while scrolling moves too, but holds another row.
    if (before?.id === id && before.index !== index) {
      shift.setValue(before.top - top);
      Animated.timing(shift, {
        toValue: 0,
        duration: usual,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }).start();
    }
  });

  return (
    <View style={style} {...props}>
      <Animated.View style={{transform: [{translateY: shift}]}}>
        {children}
      </Animated.View>
    </View>
  );
};

export default SlidingCell;
