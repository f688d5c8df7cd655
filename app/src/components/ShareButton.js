import {sharePage} from '../state/links';
import IconButton from './common/IconButton';

/** A header's button that shares the website's page at `path`. */
const ShareButton = ({path, title}) => (
  <IconButton
    variant="chrome"
    icon="share-variant-outline"
    label="Share"
    size={22}
    onPress={() => sharePage(path, title)}
  />
);

export default ShareButton;
