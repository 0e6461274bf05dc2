/** The limits of the server's entry schema. */
export const MAX_SHORT_TEXT_LENGTH = 500;
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_QUANTITY = 1_000_000_000;
export const MAX_PLOT_COUNT = 500;
export const MAX_PRODUCT_LINE_COUNT = 100;
