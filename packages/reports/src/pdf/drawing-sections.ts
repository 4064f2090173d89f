import type { BoreAnalysis } from "@rodbook/domain";

import { buildPlanDrawing, buildProfileDrawing, PRINT_PALETTE } from "../drawings";
import { GPS_DISCLAIMER, type SiteMap } from "../site-map";
import { appendFootnote, createDrawingBlock, type Section } from "./layout";

const PROFILE_HEIGHT_PX = 200;

export function createProfileSection(analysis: BoreAnalysis, widthPx: number): Section {
  const { rods, crossings } = analysis;
  if (rods.every(({ rod }) => rod.depthIn === null && rod.pitchPct === null)) return { blocks: [] };

  const drawing = buildProfileDrawing(analysis, {
    width: widthPx,
    height: PROFILE_HEIGHT_PX,
    palette: PRINT_PALETTE,
  });
  const legend = [
    "The black line is the bore, and the gray line is the ground.",
    rods.some(({ hints }) => hints.length > 0) && "A triangle marks a flagged reading.",
    crossings.some(({ isViolation }) => isViolation) &&
      "A ring marks a crossing with too little clearance.",
  ];
  return {
    title: "Profile",
    blocks: appendFootnote(
      [createDrawingBlock(drawing)],
      legend.filter(Boolean).join(" "),
      widthPx,
    ),
  };
}

export function createPlanSection(siteMap: SiteMap, widthPx: number, heightPx: number): Section {
  const positions = [...siteMap.paths.flatMap(({ waypoints }) => waypoints), ...siteMap.features];
  // A single point has no scale or direction to show.
  if (positions.length < 2) return { blocks: [] };

  const drawing = buildPlanDrawing(siteMap, {
    width: widthPx,
    height: heightPx,
    palette: PRINT_PALETTE,
  });
  return {
    title: "Plan view",
    blocks: appendFootnote([createDrawingBlock(drawing)], GPS_DISCLAIMER, widthPx),
  };
}
