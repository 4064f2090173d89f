import type { Shape } from "../drawing";
import type { LabelRequest } from "../label-layout";
import type { Box, Point } from "../plane";
import type { PlanTarget } from "./plan-input";

/** One element of a plan view, with what the label layout needs to know about it. */
export interface PlanLayer {
  shapes: Shape[];
  /** The areas that no label may cover. */
  obstacles: Box[];
  line?: Point[];
  labels?: LabelRequest[];
  targets?: PlanTarget[];
}
