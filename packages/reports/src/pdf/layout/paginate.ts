import { sumBy } from "../../collections";
import { createRow, createTextCell, stackBlocks } from "./blocks";
import type { Block, Section } from "./page";

const SECTION_GAP_PX = 14;
const DEFAULT_OPENING_HEIGHT_PX = 100;
/** The number of blocks that a section with `isKeptWithPrevious` takes along. */
const KEPT_BLOCK_COUNT = 2;

function sumHeightsPx(blocks: readonly Block[]): number {
  return sumBy(blocks, ({ heightPx }) => heightPx);
}

function createHeading({ title, header }: Section, widthPx: number, paddingTopPx: number): Block[] {
  const titleBlocks = title
    ? [
        createRow([createTextCell(title, "heading", widthPx)], {
          paddingTopPx,
          paddingBottomPx: 3,
          rule: "dark",
        }),
      ]
    : [];
  return header ? [...titleBlocks, header] : titleBlocks;
}

/** Omits empty sections, and merges each one with `isKeptWithPrevious` into the block before it. */
function mergeSections(sections: readonly Section[], widthPx: number): Section[] {
  const mergedSections: Section[] = [];
  for (const section of sections.filter(({ blocks }) => blocks.length > 0)) {
    const previousBlocks = mergedSections.at(-1)?.blocks;
    if (section.isKeptWithPrevious && previousBlocks) {
      const keptBlocks = previousBlocks.splice(-KEPT_BLOCK_COUNT);
      const heading = createHeading(section, widthPx, SECTION_GAP_PX);
      previousBlocks.push(stackBlocks([...keptBlocks, ...heading, ...section.blocks]));
    } else {
      mergedSections.push({ ...section, blocks: [...section.blocks] });
    }
  }
  return mergedSections;
}

/** Distributes `sections` over pages of the given size, and returns the blocks of each page. */
export function paginateSections(
  sections: readonly Section[],
  widthPx: number,
  heightPx: number,
): Block[][] {
  const pages: Block[][] = [];
  let remainingPx = 0;

  function startPage(blocks: Block[]): void {
    pages.push(blocks);
    remainingPx = heightPx - sumHeightsPx(blocks);
  }

  function appendBlocks(blocks: readonly Block[]): void {
    pages[pages.length - 1].push(...blocks);
    remainingPx -= sumHeightsPx(blocks);
  }

  for (const section of mergeSections(sections, widthPx)) {
    const { title, blocks, minOpeningHeightPx = DEFAULT_OPENING_HEIGHT_PX } = section;
    const heading = createHeading(section, widthPx, SECTION_GAP_PX);
    const openingPx = Math.max(
      blocks[0].heightPx,
      Math.min(sumHeightsPx(blocks), minOpeningHeightPx),
    );
    if (sumHeightsPx(heading) + openingPx <= remainingPx) appendBlocks(heading);
    else startPage(createHeading(section, widthPx, 0));

    const continuation = { ...section, title: title && `${title} (continued)` };
    for (const block of blocks) {
      if (block.heightPx > remainingPx) startPage(createHeading(continuation, widthPx, 0));
      appendBlocks([block]);
    }
  }
  return pages;
}
