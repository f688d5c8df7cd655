import {useCallback, useInsertionEffect, useRef} from 'react';
import List from '../common/List';
import ProductRow from '../ProductRow';
import SlidingCell, {RowsContext} from './SlidingCell';

/** A List of `useRanking`'s rows, which slide past each other as ranks change. */
const RankedList = ({rows, showDay, ...props}) => {
  const rowsRef = useRef(rows);
  // Cells read it in their layout effects, which run before this component's.
  useInsertionEffect(() => {
    rowsRef.current = rows;
  });

  const renderRow = useCallback(
    ({item: {product, rank, climbed}}) => (
      <ProductRow
        product={product}
        rank={rank}
        climbed={climbed}
        showDay={showDay}
      />
    ),
    [showDay],
  );

  return (
    <RowsContext value={rowsRef}>
      <List
        items={rows}
        renderItem={renderRow}
        CellRendererComponent={SlidingCell}
        {...props}
      />
    </RowsContext>
  );
};

export default RankedList;
