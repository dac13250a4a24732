/** For screens with a Skia canvas, whose frames software WebGL draws in time proportional to area. */
export const SMALL_VIEWPORT = { width: 320, height: 568 };
