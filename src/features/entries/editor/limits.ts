/** The limits of the server's entry schema. */
export const MAX_QUANTITY = 1_000_000_000;
export const MAX_PLOT_COUNT = 500;
export const MAX_PRODUCT_LINE_COUNT = 100;
