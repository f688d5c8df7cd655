import {useEffect, useRef} from 'react';
import {useMotion} from '../../../../hooks/useMotion';

/** Scrolls a list to a row as soon as that exists, once for each `occasion`. */
export const useScrollOnce = ({view, rows}, rowId, occasion = rowId) => {
  const {isReduced} = useMotion();
  const served = useRef(null);
  const index = occasion ? rows.findIndex(row => row.id === rowId) : -1;

  useEffect(() => {
    if (view && index >= 0 && served.current !== occasion) {
      served.current = occasion;
      view.scrollToIndex({index, viewPosition: 0.3, animated: !isReduced});
    }
  }, [view, occasion, index, isReduced]);
};
