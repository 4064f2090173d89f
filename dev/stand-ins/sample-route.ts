import { METERS_PER_FOOT, type Coordinates } from "@rodbook/domain";

const ORIGIN = { lat: 41.5871, lng: -93.625 };
const FEET_PER_LATITUDE_DEGREE = 111_065 / METERS_PER_FOOT;
const FEET_PER_LONGITUDE_DEGREE = 83_385 / METERS_PER_FOOT;
const CURVE_RADIUS_FT = 420;

/**
 * Returns the position `distanceFt` along the curved street of the sample jobs, which heads east at
 * distance 0.
 */
export function getRoutePosition(distanceFt: number): Coordinates {
  const angleRad = distanceFt / CURVE_RADIUS_FT;
  return {
    lat: ORIGIN.lat - (CURVE_RADIUS_FT * (1 - Math.cos(angleRad))) / FEET_PER_LATITUDE_DEGREE,
    lng: ORIGIN.lng + (CURVE_RADIUS_FT * Math.sin(angleRad)) / FEET_PER_LONGITUDE_DEGREE,
  };
}
