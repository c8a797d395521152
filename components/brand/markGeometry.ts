/** Side of the square coordinate system of `MARK_PATH`. */
export const MARK_SIZE = 100;

const ROOF_PATH =
  'M50 14c-1.1 0-2 .5-2.8 1.4C38 26 27 34.5 13.5 35.5c-1.8.1-2.4 1.7-1.6 3.2C14 43 18 45 23 43.7 33 41 42.5 34 50 26.5 57.5 34 67 41 77 43.7c5 1.3 9-.7 11.1-5 .8-1.5.2-3.1-1.6-3.2C73 34.5 62 26 52.8 15.4 52 14.5 51.1 14 50 14Z';
const WALL_PATH =
  'M44.5 84H30a5 5 0 0 1-5-5V49c9-3 17.5-8.5 25-15 7.5 6.5 16 12 25 15v30a5 5 0 0 1-5 5H55.5V73a13 13 0 0 0 0-23.6V58L50 61.5 44.5 58v-8.6a13 13 0 0 0 0 23.6Z';

/** The Jianglin mark: a house with upturned eaves, whose door is a spanner. */
export const MARK_PATH = ROOF_PATH + WALL_PATH;

/** Returns the SVG transform that scales the mark about its centre. */
export function getMarkTransform(scale: number): string {
  const offset = (MARK_SIZE * (1 - scale)) / 2;
  return `translate(${offset} ${offset}) scale(${scale})`;
}

/** Scale of the mark on the sage tile of the app icon. */
export const TILE_MARK_SCALE = 0.82;
