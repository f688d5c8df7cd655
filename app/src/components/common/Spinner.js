import {ActivityIndicator} from 'react-native';
import {useColors} from '../../hooks/useTheme';

/** Shows that something is under way. */
const Spinner = ({color = 'inkMuted', ...props}) => (
  <ActivityIndicator
    aria-label="Loading"
    color={useColors()[color]}
    {...props}
  />
);

export default Spinner;
