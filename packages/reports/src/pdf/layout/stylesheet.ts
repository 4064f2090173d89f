import { COLUMN_GAP_PX } from "./blocks";
import { PAGE_MARGIN_PX, type PageFormat } from "./page";
import { TEXT_STYLES } from "./text";

const TEXT_RULES = Object.entries(TEXT_STYLES).map(
  ([name, { fontSizePx, lineHeightPx, isBold }]) =>
    `.${name} { font-size: ${fontSizePx}px; line-height: ${lineHeightPx}px; font-weight: ${isBold ? 700 : 400}; }`,
);

/**
 * Returns CSS that does not depend on the print features in which WKWebView and Android's WebView differ:
 *
 * - Margins are padding, because iOS ignores `@page` margins and Android has no `margins` option.
 * - WebKit lays out 1.25 px per point, not 1.33, and then shrinks wider content to fit. A page of
 *   fixed width therefore has the same proportions in both engines.
 * - A page omits its bottom margin, so that rounding cannot push it onto a second sheet.
 * - Rules are borders, because WebKit prints no backgrounds by default.
 */
export function buildStylesheet({
  widthPt,
  heightPt,
  contentWidthPx,
  contentHeightPx,
}: PageFormat): string {
  return `
@page { size: ${widthPt}pt ${heightPt}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body { color: #000; background: #fff; font-family: Helvetica, Arial, sans-serif; text-align: left; }
p { white-space: pre; unicode-bidi: plaintext; }
svg, img { display: block; font-family: inherit; }
img { object-fit: contain; }
.page {
  position: relative;
  width: ${contentWidthPx + 2 * PAGE_MARGIN_PX}px;
  height: ${contentHeightPx + PAGE_MARGIN_PX}px;
  padding: ${PAGE_MARGIN_PX}px ${PAGE_MARGIN_PX}px 0;
}
.page + .page { page-break-before: always; }
footer { position: absolute; bottom: 0; }
.row { display: flex; column-gap: ${COLUMN_GAP_PX}px; }
.row > div { flex: none; }
.justified { justify-content: space-between; }
.rule-light { border-bottom: 1px solid #c8c8c8; }
.rule-dark { border-bottom: 1px solid #000; }
.missing-photo { display: flex; align-items: center; justify-content: center; border: 1px dashed #555; }
.label { color: #444; }
${TEXT_RULES.join("\n")}
`;
}
