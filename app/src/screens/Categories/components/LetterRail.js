import {useRef, useState} from 'react';
import {View} from 'react-native';
import Icon from '../../../components/common/Icon';
import Text from '../../../components/common/Text';
import {RADIUS, SPACE, TOUCH_TARGET} from '../../../constants/theme';
import {PINNED} from '../../../hooks/useCategoryIndex';
import {themedStyles} from '../../../hooks/useTheme';

/** The room that rows leave for the rail. It takes touches a little beyond. */
export const RAIL_GUTTER = 28;

const MARK_HEIGHT = 20;
const BUBBLE_SIZE = 56;
const STEPS = {increment: 1, ArrowDown: 1, decrement: -1, ArrowUp: -1};
const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

const Mark = ({section, color, large}) =>
  section === PINNED ? (
    <Icon name="pin" size={large ? 24 : 12} color={color} />
  ) : (
    <Text
      variant={large ? 'title' : 'small'}
      weight="bold"
      maxScale={1}
      color={color}>
      {section}
    </Text>
  );

/** The letters down the edge of a list: one control, to tap, drag or step through. */
const LetterRail = ({sections, current, onChoose}) => {
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  const [height, setHeight] = useState(sections.length * MARK_HEIGHT);
  const topOnPage = useRef(0);
  const markHeight = height / sections.length;
  const position = Math.max(sections.indexOf(current), 0);

  const sectionAt = index =>
    sections[Math.min(Math.max(index, 0), sections.length - 1)];
  const sectionUnder = ({pageY}) =>
    sectionAt(Math.floor((pageY - topOnPage.current) / markHeight));
  const step = name =>
    STEPS[name] && onChoose(sectionAt(position + STEPS[name]));

  const hold = ({nativeEvent}) => {
    topOnPage.current = nativeEvent.pageY - nativeEvent.locationY;
    setIsHeld(true);
    onChoose(sectionUnder(nativeEvent));
  };

  const drag = ({nativeEvent}) => {
    const section = sectionUnder(nativeEvent);
    if (section !== current) {
      onChoose(section);
    }
  };

  return (
    <View style={styles.edge}>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label="Jump to a letter"
        aria-orientation="vertical"
        aria-valuemin={0}
        aria-valuemax={sections.length - 1}
        aria-valuenow={position}
        aria-valuetext={sections[position]}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={event => step(event.nativeEvent.actionName)}
        onKeyDown={event => step(event.nativeEvent.key)}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={hold}
        onResponderMove={drag}
        onResponderRelease={() => setIsHeld(false)}
        onResponderTerminate={() => setIsHeld(false)}
        style={styles.rail}>
        {sections.map((section, index) => (
          <View key={section} style={styles.mark}>
            <Mark
              section={section}
              color={index === position ? 'accentInk' : 'inkMuted'}
            />
          </View>
        ))}
        {isHeld && (
          <View style={[styles.bubble, {top: (position + 0.5) * markHeight}]}>
            <Mark large section={sections[position]} color="onAccent" />
          </View>
        )}
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  edge: {
    position: 'absolute',
    top: SPACE.xxl,
    right: 0,
    bottom: SPACE.sm,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  rail: {
    flexShrink: 1,
    alignItems: 'flex-end',
    width: TOUCH_TARGET,
    borderRadius: RADIUS.control,
    outlineOffset: -2,
    pointerEvents: 'box-only',
    touchAction: 'none',
    userSelect: 'none',
    cursor: 'pointer',
  },
  mark: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: RAIL_GUTTER,
    height: MARK_HEIGHT,
  },
  bubble: {
    position: 'absolute',
    right: TOUCH_TARGET + SPACE.lg,
    alignItems: 'center',
    justifyContent: 'center',
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    marginTop: -BUBBLE_SIZE / 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));

export default LetterRail;
