import { printColors } from '../../../theme/printColors';
import { colors, DISPLAY_FONT_FAMILY } from '../../../theme/tokens';
import {
  COVER_LINE_COUNT,
  LINE_HEIGHT_PX,
  PAGE_LINE_COUNT,
  TABLE_TITLE_LINE_COUNT,
} from './paginateTables';

/**
 * A4 is 794 × 1,122 px in Chromium, and at least 744 × 1,052 px in WebKit, which then shrinks a
 * wider page to fit. A page is 1,044 px high, so that it overflows in neither.
 *
 * The renderer escapes this text like any other, so it must contain no `"`, `&` or `<`.
 */
export const STYLESHEET = `
@page { size: A4; margin: 0; }
@font-face { font-family: Display; src: url(${DISPLAY_FONT_FAMILY}.ttf); font-weight: 700; font-display: swap; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  color: ${printColors.text};
  font: 12px -apple-system, Roboto, sans-serif;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
svg { display: block; flex: none; }
h1, h2, .display { font-family: Display, -apple-system, Roboto, sans-serif; font-weight: 700; }
h1, h2, .uppercase { text-transform: uppercase; }
.row { display: flex; align-items: center; gap: 8px; }
.grow { flex: 1; min-width: 0; }
.subtle { color: ${printColors.textSubtle}; }
.one-line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.two-lines { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow-wrap: anywhere; }
.label, th { font-size: 9px; font-weight: 700; letter-spacing: 0.8px; text-transform: uppercase; }

.page { width: 793px; padding: 48px 52px 0; }
.page + .page { page-break-before: always; }
main { height: ${PAGE_LINE_COUNT * LINE_HEIGHT_PX}px; }
footer { height: 34px; padding-top: 16px; font-size: 10px; }

.cover { display: flex; flex-direction: column; gap: 10px; height: ${COVER_LINE_COUNT * LINE_HEIGHT_PX}px; }
.brand { font-size: 22px; color: ${printColors.accent}; }
h1 { font-size: 34px; line-height: 36px; }
.card { padding: 10px 14px; border-radius: 12px; border: 1px solid ${printColors.border}; }
.card .display { font-size: 24px; line-height: 30px; }
.figure { flex: auto; white-space: nowrap; }
.highest-sale { gap: 14px; border-color: ${colors.action}; background: ${printColors.tint}; }
.highest-sale .label { color: ${printColors.accent}; }
.highest-sale .price { font-size: 36px; color: ${printColors.accent}; }

.table-title { height: ${TABLE_TITLE_LINE_COUNT * LINE_HEIGHT_PX}px; padding-top: 18px; white-space: nowrap; }
h2 { font-size: 19px; line-height: 30px; }
table { width: 100%; border-spacing: 0; }
th, td { height: ${LINE_HEIGHT_PX}px; padding: 0 8px; text-align: left; }
th { background: ${printColors.tint}; color: ${printColors.accent}; white-space: nowrap; }
td { border-bottom: 1px solid ${printColors.border}; font-size: 11px; line-height: 12px; }
.cell { height: ${LINE_HEIGHT_PX - 1}px; overflow: hidden; }
.numeric { text-align: right; justify-content: flex-end; white-space: nowrap; font-variant-numeric: tabular-nums; }
`;
