// The Rowrose mark, as stroked lines. The PNG files in this directory are renderings of it.
export const ROSE_VIEW_BOX = '0 0 48 48';
export const ROSE_STROKE_WIDTH = 2.6;

const FRONT_PETAL = 'M12 10C11 21 15 28 24 28C26.5 28 28.5 27.4 30.2 26.3C28 17 21 11.5 12 10Z';
const BACK_PETAL = 'M24 15.6C27 12.6 31 10.8 36 10C36.7 17.5 35 23.3 30.2 26.3';
const BUD = 'M17 11.2V6.5C19 2.6 29 2.6 31 6.5V11.2M17 6.5C19.5 9.6 25 10 26 7.6';
const STEM = 'M24 28V45';
const LEAVES =
  'M24 41C25 35.5 29 32.5 36 33C35 38.5 31 41.5 24 41ZM24 38C23 34 19.5 31.5 14 32C15 36 18.5 38.5 24 38Z';

export const ROSE_PATH = [FRONT_PETAL, BACK_PETAL, BUD, STEM, LEAVES].join('');
