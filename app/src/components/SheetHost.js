import {KeyboardAvoidingView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLUMN_WIDTH, RADIUS, SPACE} from '../constants/theme';
import {HAS_NATIVE_DRIVER, useMotion} from '../hooks/useMotion';
import {themedStyles, useColors} from '../hooks/useTheme';
import {closeSheet, SIGN_IN_SHEET, useSheet} from '../state/sheet';
import IconButton from './common/IconButton';
import Modal from './common/Modal';
import SignInSheet from './SignIn/SignInSheet';
import ToastHost from './ToastHost';

const GRIP_HEIGHT = 32;

const forgetContent = () =>
  useSheet.setState(({isOpen}) => (isOpen ? {} : {content: null, props: {}}));

/** The one sheet. Its content is swapped, since iOS can't open two in a row. */
const SheetHost = () => {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const {usual} = useMotion();
  const {isOpen, content, props, openings} = useSheet();
  const Content = content === SIGN_IN_SHEET ? SignInSheet : content;

  return (
    <Modal
      aria-label="Sheet"
      isVisible={isOpen}
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      backdropColor={colors.backdrop}
      backdropOpacity={0.55}
      animationInTiming={usual}
      animationOutTiming={usual}
      backdropTransitionInTiming={usual}
      backdropTransitionOutTiming={usual}
      useNativeDriverForBackdrop={HAS_NATIVE_DRIVER}
      statusBarTranslucent
      navigationBarTranslucent
      swipeDirection="down"
      propagateSwipe
      onSwipeComplete={closeSheet}
      onBackdropPress={closeSheet}
      onBackButtonPress={closeSheet}
      onModalHide={forgetContent}
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.room, {marginTop: insets.top + SPACE.lg}]}>
        <View
          onAccessibilityEscape={closeSheet}
          style={[styles.sheet, {paddingBottom: insets.bottom}]}>
          <View style={styles.grip}>
            <View style={styles.handle} />
          </View>
          <IconButton
            icon="close"
            label="Close"
            size={20}
            onPress={closeSheet}
            style={styles.close}
          />
          <View style={styles.body}>
            {Content && <Content key={openings} {...props} />}
          </View>
        </View>
      </KeyboardAvoidingView>
      {isOpen && <ToastHost position="top" />}
    </Modal>
  );
};

const useStyles = themedStyles(colors => ({
  modal: {margin: 0},
  room: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  grip: {height: GRIP_HEIGHT, alignItems: 'center', paddingTop: 10},
  handle: {
    width: 40,
    height: 4,
    borderRadius: RADIUS.round,
    backgroundColor: colors.line,
  },
  close: {
    position: 'absolute',
    top: 0,
    right: SPACE.xs,
    zIndex: 1,
    borderRadius: RADIUS.round,
  },
  body: {flexShrink: 1},
}));

export default SheetHost;
