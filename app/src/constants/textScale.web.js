const USUAL_FONT_SIZE = 16;

/** The reader's font size setting, which sizes in pixels would ignore. */
export const TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  USUAL_FONT_SIZE;
