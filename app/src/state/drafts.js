import {createPersonalStore} from './keptStore';

/**
 * What a product's composer holds: the `text` of a new comment and whom it is
 * `answering` ({id, parentId, name}), and above those the comment that it is
 * `editing` ({id, text}), if any.
 */
const EMPTY = {text: '', answering: null, editing: null};

const useDrafts = createPersonalStore('drafts', {});

const isEmpty = draft => !draft.text && !draft.answering && !draft.editing;

export const useDraft = productId =>
  useDrafts(drafts => drafts[productId] ?? EMPTY);

/** Each change gets a new `clientId`, so the same words sent twice are stored once. */
export const changeDraft = (productId, changes) =>
  useDrafts.setState(({[productId]: before = EMPTY, ...others}) => {
    const clientId = Date.now().toString(36) + Math.random().toString(36);
    const draft = {...before, clientId, ...changes};
    return isEmpty(draft) ? others : {...others, [productId]: draft};
  }, true);
