import { formatTimestamp } from "@rodbook/domain";
import Mustache from "mustache";

import { buildFileName } from "../../files";
import { toSingleLine } from "../../printable-text";
import { COLUMN_GAP_PX, createRow, createTextCell, stackBlocks } from "./blocks";
import type { Block, Chapter, PageFormat } from "./page";
import { paginateSections } from "./paginate";
import { buildStylesheet } from "./stylesheet";

const PAGE_LABEL_WIDTH_PX = 250;

const DOCUMENT_TEMPLATE = `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="format-detection" content="telephone=no">
<title>{{title}}</title>
<style>{{{stylesheet}}}</style>
</head>
<body>
{{#pages}}
<section class="page"><div>{{{bodyHtml}}}</div><footer>{{{footerHtml}}}</footer></section>
{{/pages}}
</body>
</html>`;

export interface PdfDocument {
  fileName: string;
  /** Exact, unlike expo-print's `numberOfPages`, which is an estimate on Android. */
  pageCount: number;
  /** The argument of expo-print's `printToFileAsync`. Add no `margins`. */
  printOptions: {
    html: string;
    /** The page size in points. */
    width: number;
    height: number;
    /** Keeps Android from scaling the text by the system's font size. */
    textZoom: 100;
  };
}

function createFooter(footerText: string, pageLabel: string, widthPx: number): Block {
  const cells = [
    createTextCell(footerText, "label", widthPx - PAGE_LABEL_WIDTH_PX - COLUMN_GAP_PX),
    { ...createTextCell(pageLabel, "label", PAGE_LABEL_WIDTH_PX), isRightAligned: true },
  ];
  return createRow(cells, { paddingTopPx: 12 });
}

/** Paginates `chapters` and numbers their pages. `nameParts` form the title and the file name. */
export function buildPdfDocument(
  nameParts: readonly string[],
  chapters: readonly Chapter[],
  pageFormat: PageFormat,
): PdfDocument {
  const { widthPt, heightPt, contentWidthPx, contentHeightPx } = pageFormat;
  const pages = chapters.flatMap(({ footerText, sections }) => {
    const bodyHeightPx = contentHeightPx - createFooter(footerText, "", contentWidthPx).heightPx;
    return paginateSections(sections, contentWidthPx, bodyHeightPx).map((blocks) => ({
      footerText,
      blocks,
    }));
  });

  const printTime = formatTimestamp(new Date().toISOString());
  const html = Mustache.render(DOCUMENT_TEMPLATE, {
    title: toSingleLine(nameParts.join(" - ")),
    stylesheet: buildStylesheet(pageFormat),
    pages: pages.map(({ footerText, blocks }, index) => {
      const pageLabel = `Printed ${printTime} · Page ${index + 1} of ${pages.length}`;
      return {
        bodyHtml: stackBlocks(blocks).html,
        footerHtml: createFooter(footerText, pageLabel, contentWidthPx).html,
      };
    }),
  });
  return {
    fileName: buildFileName(nameParts, "pdf"),
    pageCount: pages.length,
    printOptions: { html, width: widthPt, height: heightPt, textZoom: 100 },
  };
}
