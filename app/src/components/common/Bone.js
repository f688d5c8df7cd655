import {View} from 'react-native';
import {useColors} from '../../hooks/useTheme';

/** One shape of a Skeleton. */
const Bone = ({width, height = 12, radius = height / 2, onChrome, style}) => {
  const {raised, line} = useColors();
  return (
    <View
      style={[
        {
          width,
          height,
          borderRadius: radius,
          backgroundColor: onChrome ? raised : line,
        },
        style,
      ]}
    />
  );
};

export default Bone;
