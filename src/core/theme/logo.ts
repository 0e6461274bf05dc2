/** The logo on a 24 by 24 canvas: a leaf inside a drop. */
export const LOGO_DROP_PATH =
  'M12 2C10.4 6.2 4.8 9.4 4.8 14.8A7.2 7.2 0 0 0 19.2 14.8C19.2 9.4 13.6 6.2 12 2Z';
export const LOGO_LEAF_PATH =
  'M10.2 16.8C9.2 13.8 11.2 12 14.8 12.2C15 15.8 13.2 17.8 10.2 16.8ZM10.2 16.8L9 18';
