/** The printer applies this margin on iOS. On Android the HTML sets it in an `@page` rule. */
export const PAGE_MARGIN_POINTS = 36;
