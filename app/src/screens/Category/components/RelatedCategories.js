import {ScrollView, StyleSheet} from 'react-native';
import Chip from '../../../components/common/Chip';
import SectionLabel from '../../../components/common/SectionLabel';
import {SPACE} from '../../../constants/theme';
import {useOpen} from '../../../hooks/useOpen';

/** One line of the categories that share most products with this one. */
const RelatedCategories = ({categories}) => {
  const open = useOpen();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.line}>
      <SectionLabel title="Related" style={styles.label} />
      {categories.map(({id, slug, name}) => (
        <Chip
          key={id}
          tone="card"
          title={name}
          onPress={() => open.category(slug)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  line: {gap: 6, paddingRight: SPACE.md},
  label: {paddingRight: 6},
});

export default RelatedCategories;
