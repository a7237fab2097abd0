/** A poster is laid out on a grid of this width, and scaled to the size at which it is drawn. */
export const POSTER_WIDTH = 360;

/** 4:5 and 9:16. A story has larger margins, because other apps draw their controls over it. */
export const POSTER_FORMATS = {
  post: { height: 450, verticalMargin: 22, trackTop: 66, trackHeight: 208 },
  story: { height: 640, verticalMargin: 68, trackTop: 124, trackHeight: 280 },
};
