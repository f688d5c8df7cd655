import {AccessibilityInfo, Platform} from 'react-native';
import {create} from 'zustand';
import {MOTION} from '../constants/theme';

// Animation libraries read a duration of 0 as "use the default".
const NO_MOTION = {quick: 1, usual: 1, isReduced: true};

export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

const useSetting = create(() => ({isReduced: false}));
const setReduced = isReduced => useSetting.setState({isReduced});

AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);

/** The durations `quick` and `usual`, which yield to "reduce motion". */
export const useMotion = () =>
  useSetting(({isReduced}) => (isReduced ? NO_MOTION : MOTION));
