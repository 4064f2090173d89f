import { launchChromium } from "@rodbook/dev/chromium";
import { readRecord, type ProjectSnapshot } from "@rodbook/domain";
import {
  buildBoreLogPdf,
  buildCloseOutPdf,
  buildTimesheetPdf,
  CLOSE_OUT_SECTIONS,
  type PdfDocument,
} from "@rodbook/reports";
import type { Browser } from "playwright-core";

import { listOverflowingText, printPdf, readPdfPages, type PdfPage } from "./print-pdf";
import { buildSampleSnapshot } from "./sample-project";

const COMMON_INPUT = { companyName: "Prairie Boring", photoDataUris: new Map() };
/** Matches the rod number at the start of a row, before its drilled length and station. */
const ROD_NUMBER_PATTERN = /^\d+(?= [\d,.]+ (ft|m) \d+\+\d)/gm;

let browser: Browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

function buildLog(snapshot: ProjectSnapshot) {
  return buildBoreLogPdf({ ...COMMON_INPUT, snapshot, boreLogId: snapshot.records.boreLog[0].id });
}

function buildCloseOut(snapshot: ProjectSnapshot) {
  return buildCloseOutPdf({
    ...COMMON_INPUT,
    snapshot,
    sections: CLOSE_OUT_SECTIONS,
    dateRange: null,
  });
}

async function printPages(document: PdfDocument) {
  return readPdfPages(await printPdf(browser, document));
}

function listMatches(pages: PdfPage[], pattern: RegExp) {
  return pages.flatMap(({ text }) => text.match(pattern) ?? []);
}

/** Returns `${prefix}1${suffix}` through `${prefix}${count}${suffix}`. */
function listNumberedTexts(count: number, prefix = "", suffix = "") {
  return Array.from({ length: count }, (_, index) => `${prefix}${index + 1}${suffix}`);
}

function expectPageNumbers(pages: PdfPage[]) {
  const pageLabels = pages.map(({ text }) => text.match(/Page \d+ of \d+/g)?.join());
  expect(pageLabels).toEqual(listNumberedTexts(pages.length, "Page ", ` of ${pages.length}`));
}

describe.each([
  ["ft_in", { widthPt: 612, heightPt: 792 }],
  ["m", { widthPt: 595, heightPt: 842 }],
] as const)("a log in %s", (depthUnit, expectedSize) => {
  describe.each([5, 40, 300])("with %i rods", (rodCount) => {
    const document = buildLog(buildSampleSnapshot({ rodCount, depthUnit }));
    let pages: PdfPage[];
    beforeAll(async () => {
      pages = await printPages(document);
    });

    test("has every rod exactly once, in order", () => {
      expect(listMatches(pages, ROD_NUMBER_PATTERN)).toEqual(listNumberedTexts(rodCount));
    });

    test("numbers every page out of the real page count", () => {
      expectPageNumbers(pages);
    });

    test("has pageCount pages of the project's paper size", () => {
      expect(pages).toMatchObject(Array(document.pageCount).fill(expectedSize));
    });

    test("has the column headings on every page with rods", () => {
      const rodPages = pages.filter(({ text }) => text.match(ROD_NUMBER_PATTERN));

      expect(listMatches(rodPages, /^Rod Drilled Station Depth/gm)).toHaveLength(rodPages.length);
    });
  });
});

test("pages keep their breaks on a sheet of 1.25 px per point, as WebKit lays it out", async () => {
  const document = buildLog(buildSampleSnapshot({ rodCount: 300 }));
  const { html, width, height } = document.printOptions;
  const scale = 1.25 / (96 / 72);
  const printOptions = {
    ...document.printOptions,
    html: html.replace(/@page \{.*\}/, ""),
    width: width * scale,
    height: height * scale,
  };

  expectPageNumbers(await printPages({ ...document, printOptions }));
});

describe("a close-out", () => {
  let pages: PdfPage[];
  beforeAll(async () => {
    pages = await printPages(
      buildCloseOut(buildSampleSnapshot({ boreCount: 2, rodCount: 60, photoCount: 10 })),
    );
  });

  test("has every rod of every bore exactly once", () => {
    expect(listMatches(pages, ROD_NUMBER_PATTERN)).toEqual([
      ...listNumberedTexts(60),
      ...listNumberedTexts(60),
    ]);
  });

  test("numbers its pages across all bores", () => {
    expectPageNumbers(pages);
  });
});

describe("a close-out with text at the length limits", () => {
  /** Makes a note of nearly 10,000 characters. */
  const WORD_COUNT = 1_850;
  const NAMES = {
    name: "W".repeat(120),
    client: "Щука".repeat(30),
    permitNumber: "Ωmega-ñ8".repeat(15),
  };
  const snapshot = buildSampleSnapshot({ rodCount: 5, photoCount: 1 });
  const { boreLog, rod, photo, utility, waypoint, tieIn } = snapshot.records;
  Object.assign(snapshot.project, NAMES);
  boreLog[0].name = "東京都水道局".repeat(20);
  boreLog[0].notes = listNumberedTexts(WORD_COUNT, "b").join(" ");
  boreLog[0].exitNotes = "Z".repeat(10_000);
  rod[2].notes = listNumberedTexts(WORD_COUNT, "r").join(" ");
  photo[0].caption = listNumberedTexts(WORD_COUNT, "p").join(" ");
  utility[0].notes = listNumberedTexts(WORD_COUNT, "u").join("\n");
  utility[0].owner = "M".repeat(120);
  waypoint[0].label = "مرحبا ".repeat(20);
  tieIn[0].label = "a\n".repeat(60);
  const document = buildCloseOut(snapshot);
  let pages: PdfPage[];
  beforeAll(async () => {
    pages = await printPages(document);
  });

  test.each([
    ["a bore's notes", "b"],
    ["a rod's note", "r"],
    ["a caption", "p"],
    ["a form's notes", "u"],
  ])("has every word of %s", (_, prefix) => {
    expect(listMatches(pages, new RegExp(`\\b${prefix}\\d+\\b`, "g"))).toEqual(
      listNumberedTexts(WORD_COUNT, prefix),
    );
  });

  test("has every character of a note with no spaces", () => {
    expect(listMatches(pages, /Z/g)).toHaveLength(10_000);
  });

  test.each(Object.entries(NAMES))("has the project's whole %s", (_, name) => {
    expect(pages[0].text.replace(/\s/g, "").normalize()).toContain(name);
  });

  test("keeps all text inside its cell and above the footer", async () => {
    expect(await listOverflowingText(browser, document)).toEqual([]);
  });

  test("numbers every page", () => {
    expectPageNumbers(pages);
  });
});

test("a timesheet of several pages has every entry exactly once", async () => {
  const texts = listNumberedTexts(90, "task");
  const entries = texts.map((text, index) =>
    readRecord("timeEntry", {
      id: String(index).padStart(2, "0"),
      updatedAt: "",
      deleted: false,
      type: "work",
      date: "2027-01-04",
      hours: 0.25,
      text,
    }),
  );
  const user = { name: "Crew Member", email: "crew@example.com", companyName: "Prairie Boring" };
  const dateRange = { firstDate: "2027-01-04", lastDate: "2027-01-10" };

  const pages = await printPages(buildTimesheetPdf({ user, dateRange, entries, projects: [] }));

  expect(listMatches(pages, /task\d+/g)).toEqual(texts);
});
