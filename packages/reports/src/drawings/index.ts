export type { CircleShape, Drawing, DrawingOptions, PathShape, Shape, TextShape } from "./drawing";
export * from "./palette";
export * from "./plan/plan-drawing";
export type { CurrentPosition, PlanFeature, PlanPath, PlanTarget } from "./plan/plan-input";
export { findNearestPoint, type Box, type Point } from "./plane";
export * from "./profile/profile-drawing";
export type { RodTarget } from "./profile/rod-markers";
export * from "./profile/station-range";
export * from "./render-svg";
