import {StyleSheet, View} from 'react-native';
import Bone from '../../../components/common/Bone';
import Card from '../../../components/common/Card';
import Chip from '../../../components/common/Chip';
import QueryState from '../../../components/common/QueryState';
import Skeleton from '../../../components/common/Skeleton';
import {SPACE} from '../../../constants/theme';
import {useOpen} from '../../../hooks/useOpen';
import Description from './Description';
import Makers from './Makers';

/** The card with a product's description, categories and makers. */
const About = ({product, query}) => {
  const open = useOpen();

  if (!query.data) {
    const skeleton = (
      <Skeleton>
        <Card style={styles.bones}>
          <Bone width="95%" />
          <Bone width="70%" />
          <Bone width="40%" height={24} />
          <Bone width="55%" height={36} />
        </Card>
      </Skeleton>
    );
    return <QueryState query={query} skeleton={skeleton} />;
  }
  return (
    <Card style={styles.card}>
      <Description text={product.description || product.tagline} />
      <View style={styles.categories}>
        {product.categories.map(({id, slug, name}) => (
          <Chip key={id} title={name} onPress={() => open.category(slug)} />
        ))}
      </View>
      <Makers product={product} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingBottom: SPACE.xs},
  bones: {gap: SPACE.md},
  categories: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    minHeight: SPACE.sm,
  },
});

export default About;
