import {StyleSheet} from 'react-native';
import {countOf} from '../../../../../domain/text.js';
import EmptyState from '../../../components/common/EmptyState';
import QueryState from '../../../components/common/QueryState';
import RowsSkeleton from '../../../components/common/RowsSkeleton';
import SectionLabel from '../../../components/common/SectionLabel';
import MemberRow from '../../../components/MemberRow';
import {SPACE} from '../../../constants/theme';
import {useSuggestions} from '../../../hooks/useFeed';
import {useOpen} from '../../../hooks/useOpen';

/** What following gives, and the most upvoted makers to begin with. */
const Suggestions = () => {
  const open = useOpen();
  const query = useSuggestions();
  const makers = query.data?.items;
  const hasNone = makers?.length === 0;
  return (
    <>
      <EmptyState
        icon="account-heart-outline"
        title="Never miss a launch"
        message="Follow makers to get their launches here."
        action={
          hasNone && {title: "Meet today's makers", onPress: () => open.day()}
        }
        style={!hasNone && styles.intro}
      />
      {!hasNone && <SectionLabel title="Most upvoted in the last 30 days" />}
      {makers?.map(maker => (
        <MemberRow
          key={maker.id}
          member={maker}
          detail={countOf(maker.recentUpvotes, 'upvote')}
        />
      )) ?? (
        <QueryState
          query={query}
          skeleton={<RowsSkeleton members count={5} />}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  intro: {paddingVertical: SPACE.md},
});

export default Suggestions;
