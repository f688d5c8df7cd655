import {Platform} from 'react-native';
import {useScreen} from '../../hooks/useScreen';
import IconButton from './IconButton';

/** Refreshes the screen's list in a browser, where pulling it does nothing. */
const RefreshButton = ({style}) => {
  const refresh = useScreen(screen => screen.refresh);
  const isRefreshing = useScreen(screen => screen.isRefreshing);
  return Platform.OS === 'web' && refresh ? (
    <IconButton
      variant="chrome"
      icon="refresh"
      label="Refresh"
      size={22}
      busy={isRefreshing}
      onPress={refresh}
      style={style}
    />
  ) : null;
};

export default RefreshButton;
