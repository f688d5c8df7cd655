import {tokenize} from 'linkifyjs';
import {StyleSheet} from 'react-native';
import {parseLink} from '../../../../../../domain/links.js';
import Text from '../../../../components/common/Text';
import TextLink from '../../../../components/common/TextLink';

/** A comment's text as it was typed, with its web addresses as links. */
const CommentBody = ({text}) => (
  <Text selectable style={styles.body}>
    {tokenize(text).map((token, index) => {
      const typed = token.toString();
      const url = token.toObject().type === 'url' && parseLink(typed);
      return url ? (
        <TextLink key={index} url={url}>
          {typed}
        </TextLink>
      ) : (
        typed
      );
    })}
  </Text>
);

const styles = StyleSheet.create({
  // Its links stay above the part of Reply's target that reaches under them.
  body: {position: 'relative', zIndex: 1, marginTop: 1, textAlign: 'auto'},
});

export default CommentBody;
