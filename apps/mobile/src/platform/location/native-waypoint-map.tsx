import type { Coordinates } from "@rodbook/domain";
import { useThemeColor } from "@rodbook/ui";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import MapView, { Marker, Polyline, type LatLng, type Region } from "react-native-maps";

import type { MapMarker, MapRegion, WaypointMapProps } from "./location-services";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const SATELLITE_LINE_COLOR = "#FFFFFF";

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToRegion(region: MapRegion): Region {
  return {
    ...convertToLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

/** Android draws a marker to a bitmap, which a change of text or color alone does not refresh. */
function getMarkerKey({ id, seq, label, colorHex }: MapMarker): string {
  return [id, seq, label, colorHex].join(":");
}

/** The top padding equals the label's height, which keeps the dot on the center anchor. */
function MarkerContent({ marker: { seq, label, colorHex } }: { marker: MapMarker }): ReactNode {
  return (
    <View
      collapsable={false}
      className={`min-h-12 min-w-12 items-center justify-center ${label ? "pt-5" : ""}`}
    >
      <View
        className="h-6 min-w-6 items-center justify-center rounded-full border-2 border-black px-0.5"
        style={{ backgroundColor: colorHex }}
      >
        <Text allowFontScaling={false} className="font-body-semibold text-xs text-black">
          {seq}
        </Text>
      </View>
      {label ? (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          className="h-5 max-w-36 rounded-sm bg-card px-1 font-body-semibold text-sm text-foreground"
        >
          {label}
        </Text>
      ) : null}
    </View>
  );
}

export function NativeWaypointMap({
  region,
  lines,
  markers,
  isSatellite,
  isCurrentPositionShown,
}: WaypointMapProps): ReactNode {
  const lineColor = useThemeColor("primary");
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      region={region ? convertToRegion(region) : undefined}
      mapType={isSatellite ? "hybrid" : "standard"}
      showsUserLocation={isCurrentPositionShown}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
    >
      {lines.map((line) => (
        <Polyline
          key={line.id}
          coordinates={line.positions.map(convertToLatLng)}
          strokeColor={isSatellite ? SATELLITE_LINE_COLOR : lineColor}
          strokeWidth={4}
          tappable
          onPress={line.onPress}
        />
      ))}
      {markers.map((marker) => (
        <Marker
          key={getMarkerKey(marker)}
          coordinate={convertToLatLng(marker)}
          anchor={CENTER_ANCHOR}
          onPress={marker.onPress}
        >
          <MarkerContent marker={marker} />
        </Marker>
      ))}
    </MapView>
  );
}
