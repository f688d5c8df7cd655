import {StyleSheet, View} from 'react-native';
import {formatCount} from '../../../../../domain/text.js';
import Button from '../../../components/common/Button';
import TallHeader from '../../../components/common/TallHeader';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import Logo from '../../../components/Logo';
import {SPACE} from '../../../constants/theme';
import {useOpen} from '../../../hooks/useOpen';
import {useVote} from '../../../hooks/useVote';
import {openLink} from '../../../state/links';
import {formatDay} from '../../../utils/dates';

/** A product's name, its rank on its day, its website and its upvote. */
const ProductHeader = ({product}) => {
  const open = useOpen();
  const {isVoted, count, buttonProps} = useVote(product);
  const standing = `#${product.rank} on ${formatDay(product.launchDay)}`;

  return (
    <TallHeader
      picture={<Logo product={product} size={64} />}
      title={product.name}
      details={
        <>
          <Text color="onChromeMuted">{product.tagline}</Text>
          <Touchable
            label={`${standing}. See that day`}
            onPress={() => open.day(product.launchDay)}
            style={styles.standing}>
            <Text variant="caption" weight="bold" color="accent">
              {standing}
            </Text>
          </Touchable>
        </>
      }>
      <View style={styles.actions}>
        <Button
          variant="chrome"
          icon="open-in-new"
          title="Website"
          disabled={!product.websiteUrl}
          onPress={() => openLink(product.websiteUrl)}
          style={styles.action}
        />
        <Button
          {...buttonProps}
          variant={isVoted ? 'primary' : 'inviting'}
          icon="chevron-up"
          title={`${isVoted ? 'Upvoted' : 'Upvote'} · ${formatCount(count)}`}
          style={styles.action}
        />
      </View>
    </TallHeader>
  );
};

const styles = StyleSheet.create({
  // A full-size target that takes only its text's room.
  standing: {alignSelf: 'flex-start', marginVertical: -14, paddingVertical: 14},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  action: {flexGrow: 1, minWidth: '48%', maxWidth: '100%'},
});

export default ProductHeader;
