// A map with overlays but no streets or gestures. Without a GPU, WebGL takes seconds per map.
import { MercatorCoordinate } from 'maplibre-gl';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapViewProps } from '../../src/platform';
import { calculateCamera } from '../../src/platform/native/map/camera';
import { FakeUserLocation, ProjectionContext, type Projection } from './overlays';

const TILE_SIZE = 256;

export function BlankMapView({
  framedPoints,
  padding,
  showsUserLocation,
  accessibilityLabel,
  style = StyleSheet.absoluteFill,
  children,
}: MapViewProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding ?? {};
  const camera = calculateCamera(framedPoints, size, { top, right, bottom, left });
  const center = MercatorCoordinate.fromLngLat(camera);
  const worldSize = TILE_SIZE * 2 ** camera.zoom;
  const project: Projection = coordinates => {
    const { x, y } = MercatorCoordinate.fromLngLat(coordinates);
    return {
      x: (x - center.x) * worldSize + (size.width + left - right) / 2,
      y: (y - center.y) * worldSize + (size.height + top - bottom) / 2,
    };
  };

  return (
    <View style={style} onLayout={event => setSize(event.nativeEvent.layout)}>
      <div className="map-overlays" role="region" aria-label={accessibilityLabel}>
        <ProjectionContext value={project}>
          {showsUserLocation && <FakeUserLocation framedPoints={framedPoints} />}
          {children}
        </ProjectionContext>
      </div>
    </View>
  );
}
