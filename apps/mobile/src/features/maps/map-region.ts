import { roundTo, type Coordinates } from "@rodbook/domain";
import type { PlanSite } from "@rodbook/reports";

import type { MapRegion } from "../../platform/location/location-services";

/** About 55 m of latitude. */
const MIN_SPAN_DEGREES = 0.0005;
const PADDING_FACTOR = 1.4;
/** About 11 m, so that the map does not move with every fix. */
const CURRENT_POSITION_FRACTION_DIGITS = 4;

function computeAxisExtent(degrees: readonly number[]): { center: number; span: number } {
  const min = degrees.reduce((left, right) => Math.min(left, right));
  const max = degrees.reduce((left, right) => Math.max(left, right));
  return {
    center: (min + max) / 2,
    span: Math.max(MIN_SPAN_DEGREES, (max - min) * PADDING_FACTOR),
  };
}

function fitRegion(positions: readonly Coordinates[]): MapRegion {
  const latExtent = computeAxisExtent(positions.map(({ lat }) => lat));
  const lngExtent = computeAxisExtent(positions.map(({ lng }) => lng));
  return {
    lat: latExtent.center,
    lng: lngExtent.center,
    // A mistyped point can be anywhere, and MapKit throws on a region larger than the globe.
    latDelta: Math.min(latExtent.span, 2 * (90 - Math.abs(latExtent.center))),
    lngDelta: Math.min(lngExtent.span, 360),
  };
}

/** Returns the region that shows `site`, or `currentPosition` if the site is empty. */
export function computeMapRegion(
  { paths, features }: PlanSite,
  currentPosition: Coordinates | null,
): MapRegion | null {
  const positions = [...paths.flatMap(({ waypoints }) => waypoints), ...features];
  if (positions.length > 0) return fitRegion(positions);
  if (!currentPosition) return null;
  const lat = roundTo(currentPosition.lat, CURRENT_POSITION_FRACTION_DIGITS);
  const lng = roundTo(currentPosition.lng, CURRENT_POSITION_FRACTION_DIGITS);
  return fitRegion([{ lat, lng }]);
}
