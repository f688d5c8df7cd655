import {useState} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {createScreenStore, ScreenContext} from '../../hooks/useScreen';
import {themedStyles} from '../../hooks/useTheme';

/** The ground of every screen. One with a field sets `avoidKeyboard`. */
const Screen = ({avoidKeyboard, children}) => {
  const styles = useStyles();
  const [store] = useState(createScreenStore);
  return (
    <ScreenContext value={store}>
      {avoidKeyboard ? (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
          {children}
        </KeyboardAvoidingView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
    </ScreenContext>
  );
};

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.canvas},
}));

export default Screen;
