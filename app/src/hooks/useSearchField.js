import {useNavigation, useRoute} from '@react-navigation/native';
import debounce from 'lodash/debounce';
import {useEffect, useMemo, useRef, useState} from 'react';
import {checkField, FIELDS} from '../../../domain/fields.js';
import {rememberSearch} from '../state/recentSearches';

const DEBOUNCE_MS = 300;

/**
 * The search field's `text`, and the `term` to search for (or its `problem`)
 * once typing pauses. The term lives in the screen's address, as `q`.
 */
export const useSearchField = () => {
  const navigation = useNavigation();
  const linked = String(useRoute().params?.q ?? '');
  const [text, setText] = useState(linked);
  const settled = useRef(linked);

  const settle = useMemo(
    () =>
      debounce(typed => {
        settled.current = typed;
        navigation.setParams({q: typed || undefined});
      }, DEBOUNCE_MS),
    [navigation],
  );
  useEffect(() => settle.cancel, [settle]);

  // A link can bring other words while the screen is open.
  useEffect(() => {
    if (linked !== settled.current) {
      settled.current = linked;
      setText(linked);
    }
  }, [linked]);

  const type = typed => {
    setText(typed);
    settle(typed);
    if (!typed) {
      settle.flush();
    }
  };

  const submit = typed => {
    type(typed);
    settle.flush();
    const {value} = checkField(FIELDS.search, typed);
    if (value) {
      rememberSearch(value);
    }
  };

  const {value: term, problem} = checkField(FIELDS.search, linked);
  return {text, term, problem: linked.trim() && problem, type, submit};
};
