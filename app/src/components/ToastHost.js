import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {COLUMN_WIDTH, RADIUS, SPACE} from '../constants/theme';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {themedStyles} from '../hooks/useTheme';
import {clearToast, useToast} from '../state/toast';
import Text from './common/Text';

const ABOVE_TAB_BAR = 76;

const Message = ({text}) => {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <View role="alert" style={styles.toast}>
      <Text center weight="semiBold" color="card">
        {text}
      </Text>
    </View>
  );
};

const CONFIG = {
  message: ({text1, isVisible}) =>
    isVisible ? <Message text={text1} /> : null,
};

/** Shows the toast. One is mounted at a time: in the sheet while that is open. */
const ToastHost = ({position = 'bottom'}) => {
  const {top, bottom} = useSafeAreaInsets();
  const toast = useToast(state => state.toast);

  useEffect(() => {
    if (toast) {
      Toast.show({type: 'message', text1: toast.message, onHide: clearToast});
    }
  }, [toast]);

  return (
    <Toast
      config={CONFIG}
      type="message"
      position={position}
      topOffset={top + SPACE.lg}
      bottomOffset={bottom + ABOVE_TAB_BAR}
    />
  );
};

const useStyles = themedStyles(colors => ({
  toast: {
    maxWidth: COLUMN_WIDTH - SPACE.xxl,
    marginHorizontal: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.ink,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));

export default ToastHost;
