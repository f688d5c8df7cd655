import {sharedBody} from '../../platform/sharedReply.js';
import {render} from '../render.js';

/** Makes route handlers that fill a `view` with what `load(request)` gives. */
export const sharedViews = (context, type) => (view, load, stampOf) =>
  sharedBody(
    context,
    type,
    async request => render(context, view, await load?.(request)),
    stampOf,
  );
