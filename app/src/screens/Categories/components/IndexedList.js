import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import CategoriesSkeleton from '../../../components/CategoriesSkeleton';
import CategoryRow from '../../../components/CategoryRow';
import List from '../../../components/common/List';
import SectionLabel from '../../../components/common/SectionLabel';
import LetterRail, {RAIL_GUTTER} from './LetterRail';

const typeOf = row => (row.category ? 'category' : 'heading');

const renderRow = ({item: {section, category, isFirst, isLast}}) =>
  category ? (
    <CategoryRow
      category={category}
      isFirst={isFirst}
      isLast={isLast}
      style={section && styles.besideRail}
    />
  ) : (
    <SectionLabel title={section} />
  );

const isAtEnd = ({contentOffset, layoutMeasurement, contentSize}) =>
  contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;

/** `useCategoryIndex`'s rows, with a rail of their headings if they have any. */
const IndexedList = ({rows, filter, ...props}) => {
  const list = useRef(null);
  const jump = useRef(null);
  const [current, setCurrent] = useState();
  const sections = rows.filter(row => !row.category).map(row => row.section);

  useEffect(() => {
    list.current.scrollToTop({animated: false});
  }, [filter]);

  const jumpTo = async section => {
    const target = {index: rows.findIndex(row => row.section === section)};
    setCurrent(section);
    jump.current = target;
    await list.current.scrollToIndex(target);
    // The first landing rests on estimated heights. By now they are measured.
    if (jump.current === target) {
      await list.current?.scrollToIndex(target);
    }
    if (jump.current === target) {
      jump.current = null;
    }
  };

  const followScroll = ({nativeEvent}) => {
    // The last sections never reach the top, so one that was chosen stays so.
    if (!jump.current && !isAtEnd(nativeEvent)) {
      setCurrent(rows[list.current.getFirstVisibleIndex() + 1]?.section);
    }
  };

  return (
    <View style={styles.frame}>
      <List
        ref={list}
        items={rows}
        getItemType={typeOf}
        renderItem={renderRow}
        onScroll={followScroll}
        showsVerticalScrollIndicator={false}
        skeleton={<CategoriesSkeleton count={10} />}
        {...props}
      />
      {sections.length > 0 && (
        <LetterRail sections={sections} current={current} onChoose={jumpTo} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1},
  besideRail: {marginRight: RAIL_GUTTER},
});

export default IndexedList;
