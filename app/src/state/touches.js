const CALM_AFTER = 1000;

let isFingerDown = false;
let lastTouchAt = 0;

const press = () => {
  isFingerDown = true;
};

const release = () => {
  if (isFingerDown) {
    isFingerDown = false;
    lastTouchAt = Date.now();
  }
};

/** Props for the view around the whole app. */
export const TOUCH_WATCHERS = {
  onTouchStart: press,
  onTouchEnd: release,
  onTouchCancel: release,
  onMouseDown: press,
  onMouseUp: release,
  onMouseLeave: release,
};

/** Props for a list: a phone cancels a touch once it becomes a scroll. */
export const DRAG_WATCHERS = {
  onScrollBeginDrag: press,
  onScrollEndDrag: release,
};

/** How many milliseconds to wait before anything may move under a finger. */
export const timeUntilCalm = () =>
  isFingerDown
    ? CALM_AFTER
    : Math.max(lastTouchAt + CALM_AFTER - Date.now(), 0);
