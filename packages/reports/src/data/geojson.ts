import type { ProjectSnapshot } from "@rodbook/domain";
import type { Feature } from "geojson";

import { listMapLayers, type MapItem, type MapLayer } from "./map-layers";

function createFeature(item: MapItem, kind: MapLayer["kind"]): Feature {
  const { id, name, colorHex, positions, attributes } = item;
  const coordinates = positions.map(({ lat, lng }) => [lng, lat]);
  const isLine = coordinates.length > 1;
  // These are the property names of the simplestyle specification.
  const style = isLine ? { stroke: colorHex } : { "marker-color": colorHex };
  return {
    type: "Feature",
    id,
    geometry: isLine
      ? { type: "LineString", coordinates }
      : { type: "Point", coordinates: coordinates[0] },
    properties: { name, kind, ...attributes, ...style },
  };
}

export function formatGeoJson(snapshot: ProjectSnapshot): string {
  const features = listMapLayers(snapshot).flatMap(({ kind, items }) =>
    items.map((item) => createFeature(item, kind)),
  );
  return `${JSON.stringify({ type: "FeatureCollection", name: snapshot.project.name, features })}\n`;
}
