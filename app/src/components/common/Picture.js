import {Image} from 'expo-image';
import {useState} from 'react';
import {Text, View} from 'react-native';
import {monogramOf} from '../../../../domain/monogram.js';
import {FONTS} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';

/** A decorative image, or the monogram of `name` when there is none to show. */
const Picture = ({uri, name, size, radius, style}) => {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState(null);
  const shape = {width: size, height: size, borderRadius: radius};

  if (uri && uri !== failedUri) {
    return (
      <View aria-hidden style={[styles.frame, shape, style]}>
        <Image
          accessibilityLabel=""
          source={uri}
          recyclingKey={uri}
          onError={() => setFailedUri(uri)}
          style={shape}
        />
      </View>
    );
  }
  const {letters, color} = monogramOf(name);
  return (
    <View
      aria-hidden
      style={[styles.frame, shape, {backgroundColor: color}, style]}>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.letters, {fontSize: size * 0.38}]}>
        {letters}
      </Text>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  letters: {fontFamily: FONTS.bold, color: colors.onChrome},
}));

export default Picture;
