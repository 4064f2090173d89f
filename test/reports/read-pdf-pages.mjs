// Reads a PDF from stdin and prints the size and text of each page as JSON.
import { buffer } from "node:stream/consumers";

import { extractText, getDocumentProxy } from "unpdf";

const pdf = await getDocumentProxy(new Uint8Array(await buffer(process.stdin)), { verbosity: 0 });
const { text: pageTexts } = await extractText(pdf);
const pages = await Promise.all(
  pageTexts.map(async (text, index) => {
    const { width, height } = (await pdf.getPage(index + 1)).getViewport({ scale: 1 });
    return { widthPt: Math.round(width), heightPt: Math.round(height), text };
  }),
);
console.log(JSON.stringify(pages));
