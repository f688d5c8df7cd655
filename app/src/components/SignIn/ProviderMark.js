import Svg, {Path} from 'react-native-svg';
import {PROVIDER_MARKS} from '../../../../domain/providerMarks.js';
import {useColors} from '../../hooks/useTheme';
import Icon from '../common/Icon';

/** A provider's own mark: Google's in its four colours, the others in one. */
const ProviderMark = ({provider, size = 20}) => {
  const {ink} = useColors();
  const mark = PROVIDER_MARKS[provider];
  return mark ? (
    <Svg aria-hidden width={size} height={size} viewBox={mark.viewBox}>
      {mark.shapes.map(({fill = ink, d}) => (
        <Path key={fill} d={d} fill={fill} />
      ))}
    </Svg>
  ) : (
    <Icon name={provider} size={size + 2} color="ink" />
  );
};

export default ProviderMark;
