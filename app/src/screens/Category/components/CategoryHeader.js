import {countOf} from '../../../../../domain/text.js';
import CategoryIcon from '../../../components/CategoryIcon';
import SegmentedControl from '../../../components/common/SegmentedControl';
import TallHeader from '../../../components/common/TallHeader';
import Text from '../../../components/common/Text';
import {SORTS} from '../useOrder';

/** A category's icon, name, count and description, over the sort toggle. */
const CategoryHeader = ({category, order}) => (
  <TallHeader
    picture={<CategoryIcon onChrome category={category} />}
    title={category.name}
    details={
      <Text variant="tagline" color="onChromeMuted">
        {[countOf(category.productCount, 'product'), category.description]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    }>
    <SegmentedControl
      label="Sort"
      options={SORTS}
      value={order.sort}
      onChange={order.setSort}
    />
  </TallHeader>
);

export default CategoryHeader;
