import {SEARCH_GROUPS} from '../../../constants/search';
import {useOpen} from '../../../hooks/useOpen';
import ActionLabel from './ActionLabel';

/** The heading of a group of results, with its "See all". */
const GroupLabel = ({group, term}) => {
  const open = useOpen();
  return (
    <ActionLabel
      title={SEARCH_GROUPS.get(group)}
      action={{
        title: 'See all',
        label: `See all ${group}`,
        onPress: () => open.screen('SearchResults', {group, q: term}),
      }}
    />
  );
};

export default GroupLabel;
