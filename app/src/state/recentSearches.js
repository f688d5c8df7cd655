import {foldText} from '../../../domain/searchText.js';
import {createPersonalStore} from './keptStore';

const MOST_KEPT = 6;

const useRecent = createPersonalStore('recentSearches', {terms: []});

export const useRecentSearches = () => useRecent(recent => recent.terms);

const allBut = term =>
  useRecent
    .getState()
    .terms.filter(other => foldText(other) !== foldText(term));

export const rememberSearch = term =>
  useRecent.setState({terms: [term, ...allBut(term)].slice(0, MOST_KEPT)});

export const forgetSearch = term => useRecent.setState({terms: allBut(term)});

export const clearRecentSearches = () => useRecent.setState({terms: []});
