import { execFileSync } from "node:child_process";
import path from "node:path";

import type { PdfDocument } from "@rodbook/reports";
import type { Browser } from "playwright-core";

const POINTS_PER_INCH = 72;

/** Prints as expo-print does on Android: the given paper size, no margins and no scripts. */
export async function printPdf(browser: Browser, { printOptions }: PdfDocument): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(printOptions.html);
    return await page.pdf({
      width: `${printOptions.width / POINTS_PER_INCH}in`,
      height: `${printOptions.height / POINTS_PER_INCH}in`,
    });
  } finally {
    await page.close();
  }
}

export interface PdfPage {
  widthPt: number;
  heightPt: number;
  text: string;
}

/** Reads `pdf` in a child process, because Jest cannot run PDF.js's dynamic imports. */
export function readPdfPages(pdf: Buffer): PdfPage[] {
  const scriptPath = path.join(__dirname, "read-pdf-pages.mjs");
  return JSON.parse(execFileSync(process.execPath, [scriptPath], { input: pdf, encoding: "utf8" }));
}

/** Returns the text that is wider than its cell, lower than its row, or in the footer's area. */
export async function listOverflowingText(browser: Browser, { printOptions }: PdfDocument) {
  const page = await browser.newPage({ offline: true });
  try {
    await page.setContent(printOptions.html);
    return await page.$$eval("p", (paragraphs) =>
      paragraphs
        .filter((paragraph) => {
          const { bottom } = paragraph.getBoundingClientRect();
          const footer = paragraph.closest(".page")!.querySelector("footer")!;
          return (
            paragraph.scrollWidth > paragraph.clientWidth ||
            bottom > paragraph.closest(".row")!.getBoundingClientRect().bottom ||
            (!footer.contains(paragraph) && bottom > footer.getBoundingClientRect().top)
          );
        })
        .map((paragraph) => paragraph.textContent),
    );
  } finally {
    await page.close();
  }
}
