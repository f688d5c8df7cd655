import {Modal, Platform, ScrollView} from 'react-native';
import AwesomeAlert from 'react-native-awesome-alerts';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Text from '../../../components/common/Text';
import {RADIUS, SPACE} from '../../../constants/theme';
import {useKeyboardHeight} from '../../../hooks/useKeyboardHeight';
import {HAS_NATIVE_DRIVER, useMotion} from '../../../hooks/useMotion';
import {themedStyles} from '../../../hooks/useTheme';

// These two only watch the back button, through a call that React Native has
// dropped and that crashes a phone. The modal reports that button anyway.
class Alert extends AwesomeAlert {
  componentDidMount() {}
  componentWillUnmount() {}
}

/** A dialog over the whole app. Unmount it to close it: a hidden one reopens. */
const Dialog = ({title, onClose, children}) => {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const {isReduced} = useMotion();
  // The alert makes its own modal, so no KeyboardAvoidingView can go around it.
  const keyboardHeight = useKeyboardHeight();

  const modalProps = {
    'aria-label': title,
    visible: true,
    transparent: true,
    statusBarTranslucent: true,
    navigationBarTranslucent: true,
    onRequestClose: onClose,
  };
  const alert = (
    <Alert
      show
      closeOnTouchOutside={false}
      animatedValue={isReduced ? 1 : 0.94}
      useNativeDriver={HAS_NATIVE_DRIVER}
      modalProps={modalProps}
      overlayStyle={styles.overlay}
      contentContainerStyle={[
        styles.card,
        {
          marginTop: top + SPACE.lg,
          marginBottom: bottom + keyboardHeight + SPACE.lg,
        },
      ]}
      contentStyle={styles.frame}
      customView={
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          onAccessibilityEscape={onClose}
          contentContainerStyle={styles.content}>
          <Text heading={2} variant="subtitle" maxScale={1.5}>
            {title}
          </Text>
          {children}
        </ScrollView>
      }
    />
  );
  // In a browser the alert brings no modal, and would leave header and tabs in reach.
  return Platform.OS === 'web' ? <Modal {...modalProps}>{alert}</Modal> : alert;
};

const useStyles = themedStyles(colors => ({
  overlay: {
    width: '100%',
    height: '100%',
    opacity: 0.55,
    backgroundColor: colors.backdrop,
  },
  card: {
    flexShrink: 1,
    width: '90%',
    maxWidth: 400,
    padding: 0,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  frame: {flexShrink: 1, alignItems: 'stretch', padding: 0},
  content: {gap: SPACE.md, padding: 20, paddingBottom: SPACE.lg},
}));

export default Dialog;
