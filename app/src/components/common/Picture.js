import {useState} from 'react';
import {Text, View} from 'react-native';
import {monogramOf} from '../../../../domain/monogram.js';
import {FONTS} from '../../constants/theme';
import {themedStyles, useColors} from '../../hooks/useTheme';
import Image from './Image';

/** A decorative image, or the monogram of `name` when there is none to show. */
const Picture = ({uri, name, size, radius}) => {
  const styles = useStyles();
  const colors = useColors();
  const [failedUri, setFailedUri] = useState(null);
  const shape = {width: size, height: size, borderRadius: radius};

  if (uri && uri !== failedUri) {
    return (
      <Image
        source={uri}
        recyclingKey={uri}
        onError={() => setFailedUri(uri)}
        style={{...shape, backgroundColor: colors.line}}
      />
    );
  }
  const {letters, color} = monogramOf(name);
  return (
    <View aria-hidden style={[styles.frame, shape, {backgroundColor: color}]}>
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
  },
  letters: {fontFamily: FONTS.bold, color: colors.onChrome},
}));

export default Picture;
