import CategoryRow from './CategoryRow';
import MemberRow from './MemberRow';
import ProductRow from './ProductRow';

/** A search result, in the row that suits its `group`. */
const SearchRow = ({group, result, isFirst, isLast}) => {
  switch (group) {
    case 'products':
      return <ProductRow showDay product={result} />;
    case 'makers':
      return <MemberRow member={result} />;
    default:
      return (
        <CategoryRow category={result} isFirst={isFirst} isLast={isLast} />
      );
  }
};

export default SearchRow;
