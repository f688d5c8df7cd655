import {Platform, StyleSheet} from 'react-native';
import {openLink} from '../../state/links';
import Text from './Text';

const NEW_TAB = {target: '_blank', rel: 'noopener noreferrer'};

/** A link to an http or https address, inside running text. */
const TextLink = ({url, ...props}) => (
  <Text
    role="link"
    color="accentInk"
    style={styles.link}
    {...(Platform.OS === 'web'
      ? {href: url, hrefAttrs: NEW_TAB}
      : {onPress: () => openLink(url)})}
    {...props}
  />
);

const styles = StyleSheet.create({
  link: {textDecorationLine: 'underline'},
});

export default TextLink;
