import {View} from 'react-native';
import {useIsByFollowed} from '../../hooks/useFollow';
import Icon from '../common/Icon';

/** Marks the row of a `product` by a maker whom the member follows. */
const FollowedMark = ({product}) => {
  const isByFollowed = useIsByFollowed();
  return (
    isByFollowed(product) && (
      <View role="img" aria-label="By a maker you follow">
        <Icon name="account-check" size={16} color="accentInk" />
      </View>
    )
  );
};

export default FollowedMark;
