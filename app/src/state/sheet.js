import {create} from 'zustand';

/** Stands for the sign-in sheet, which layers below the components open. */
export const SIGN_IN_SHEET = 'signIn';

/** The content stays after closing, for the sheet to slide away with. */
export const useSheet = create(() => ({
  isOpen: false,
  content: null,
  props: {},
  openings: 0,
}));

/** Shows `<Content {...props} />` in the one sheet, in place of what it holds. */
export const openSheet = (content, props = {}) =>
  useSheet.setState(({openings}) => ({
    isOpen: true,
    content,
    props,
    openings: openings + 1,
  }));

export const closeSheet = () => useSheet.setState({isOpen: false});
