import type { ProjectSnapshot } from "@rodbook/domain";
import Mustache from "mustache";

import { toSingleLine } from "../printable-text";
import { GPS_DISCLAIMER } from "../site-map";
import { formatCell } from "./csv";
import { listMapLayers, type MapItem } from "./map-layers";

/** About 1 mm. Fixed notation also keeps a value near 0 from being written with an exponent. */
const COORDINATE_FRACTION_DIGITS = 8;

// Google Earth multiplies an icon by its color, so the icon is its stock white one, not the yellow default.
const KML_TEMPLATE = `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2">
<Document>
<name>{{name}}</name>
<description>{{disclaimer}}</description>
{{#layers}}
<Folder>
<name>{{title}}</name>
{{#placemarks}}
<Placemark>
<name>{{name}}</name>
<description>{{descriptionHtml}}</description>
<Style>
<IconStyle><color>{{color}}</color><scale>{{iconScale}}</scale><Icon><href>https://maps.google.com/mapfiles/kml/shapes/placemark_circle.png</href></Icon></IconStyle>
<LabelStyle><scale>{{labelScale}}</scale></LabelStyle>
<LineStyle><color>{{color}}</color><width>4</width></LineStyle>
</Style>
<ExtendedData>
{{#fields}}
<Data name="{{header}}"><value>{{value}}</value></Data>
{{/fields}}
</ExtendedData>
{{#isLine}}
<LineString><tessellate>1</tessellate><coordinates>{{coordinates}}</coordinates></LineString>
{{/isLine}}
{{^isLine}}
<Point><coordinates>{{coordinates}}</coordinates></Point>
{{/isLine}}
</Placemark>
{{/placemarks}}
</Folder>
{{/layers}}
</Document>
</kml>
`;

// A viewer renders a description as HTML, so its text is escaped here and again as XML.
const DESCRIPTION_TEMPLATE = "{{#fields}}{{header}}: {{value}}<br>{{/fields}}";

/** Converts `#RRGGBB` to KML's opaque `aabbggrr`. */
function convertToKmlColor(colorHex: string): string {
  return colorHex.replace(/^#(..)(..)(..)$/, "ff$3$2$1").toLowerCase();
}

function createPlacemarkView({ name, colorHex, positions, attributes }: MapItem): object {
  const fields = Object.entries(attributes)
    .filter(([, value]) => value !== null && value !== "")
    .map(([header, value]) => ({ header, value: formatCell(value) }));
  return {
    name: toSingleLine(name),
    descriptionHtml: Mustache.render(DESCRIPTION_TEMPLATE, { fields }),
    color: convertToKmlColor(colorHex),
    fields,
    isLine: positions.length > 1,
    coordinates: positions
      .map(({ lat, lng }) =>
        [lng, lat].map((degrees) => degrees.toFixed(COORDINATE_FRACTION_DIGITS)).join(","),
      )
      .join(" "),
  };
}

export function formatKml(snapshot: ProjectSnapshot): string {
  const layers = listMapLayers(snapshot).map(({ kind, title, items }) => ({
    title,
    iconScale: kind === "waypoint" ? 0.5 : 1.2,
    labelScale: kind === "waypoint" ? 0 : 0.9,
    placemarks: items.map(createPlacemarkView),
  }));
  const name = toSingleLine(snapshot.project.name);
  return Mustache.render(KML_TEMPLATE, { name, disclaimer: GPS_DISCLAIMER, layers });
}
