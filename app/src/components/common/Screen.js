import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {createScreenStore, ScreenContext} from '../../hooks/useScreen';
import {themedStyles} from '../../hooks/useTheme';

/** The ground of every screen. One with a field sets `avoidKeyboard`. */
const Screen = ({avoidKeyboard, children}) => {
  const styles = useStyles();
  const [store] = useState(createScreenStore);
  // In a browser, the Tab key would otherwise reach the screens underneath.
  const ground = {style: styles.screen, inert: !useIsFocused()};
  return (
    <ScreenContext value={store}>
      {avoidKeyboard ? (
        <KeyboardAvoidingView behavior="padding" {...ground}>
          {children}
        </KeyboardAvoidingView>
      ) : (
        <View {...ground}>{children}</View>
      )}
    </ScreenContext>
  );
};

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.canvas},
}));

export default Screen;
