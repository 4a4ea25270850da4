// The map stand-in: MapLibre over local data, with no network access.
import { Map as MapLibreMap, prewarm, setWorkerUrl, type GeoJSONSource } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { useEffect, useEffectEvent, useReducer, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { Coordinates, MapViewProps } from '../../src/platform';
import { calculateCamera } from '../../src/platform/native/map/camera';
import { createMapStyle, SIDE_STREET_MIN_ZOOM, SIDE_STREET_SOURCE } from './mapStyle';
import { FakeUserLocation, ProjectionContext } from './overlays';
import { generateSideStreets } from './sideStreets';
import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';

setWorkerUrl(workerUrl);

function updateSideStreets(map: MapLibreMap): void {
  if (map.getZoom() >= SIDE_STREET_MIN_ZOOM) {
    const center = map.getCenter();
    const radius = center.distanceTo(map.getBounds().getNorthWest());
    map.getSource<GeoJSONSource>(SIDE_STREET_SOURCE)?.setData(generateSideStreets(center, radius));
  }
}

/** The screenshot script waits on this attribute. */
function reportRenderStatus(map: MapLibreMap): void {
  const { dataset } = map.getContainer();
  dataset.mapStatus = 'rendering';
  map.on('move', () => (dataset.mapStatus = 'rendering'));
  map.on('idle', () => (dataset.mapStatus = 'idle'));
}

export function FakeMapView({
  framedPoints,
  padding,
  colorScheme,
  showsUserLocation,
  onCenterChange,
  accessibilityLabel,
  style = StyleSheet.absoluteFill,
  children,
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const reportCenter = useEffectEvent(({ lat, lng }: Coordinates) =>
    onCenterChange?.({ lat, lng }),
  );
  const updateCamera = useEffectEvent(() => {
    const { top = 0, right = 0, bottom = 0, left = 0 } = padding ?? {};
    const insets = { top, right, bottom, left };
    const { lat, lng, zoom } = calculateCamera(framedPoints, size, insets);
    // MapLibre's tiles are twice the size of Google's, so its zoom levels are lower by one.
    map?.jumpTo({ center: [lng, lat], zoom: zoom - 1, padding: insets });
  });

  useEffect(() => {
    // Keeps MapLibre's workers alive between maps.
    prewarm();
    const instance = new MapLibreMap({
      container: containerRef.current!,
      style: createMapStyle(colorScheme),
      center: [-118.3, 34.05],
      zoom: 9,
      minZoom: 6,
      maxZoom: 17,
      dragRotate: false,
      attributionControl: false,
      fadeDuration: 0,
      trackResize: false,
    });
    reportRenderStatus(instance);
    instance.on('move', forceRender);
    instance.on('style.load', () => updateSideStreets(instance));
    instance.on('moveend', event => {
      updateSideStreets(instance);
      if (event.originalEvent) {
        reportCenter(instance.getCenter());
      }
    });
    setMap(instance);
    return () => instance.remove();
  }, [colorScheme]);

  useEffect(() => {
    map?.getCanvas().setAttribute('aria-label', accessibilityLabel);
  }, [map, accessibilityLabel]);

  // The camera follows the values of these props, not their identities.
  const cameraKey = JSON.stringify([framedPoints, padding, size]);
  useEffect(() => {
    updateCamera();
  }, [map, cameraKey]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen measures zero. Ignoring that keeps its camera where the user left it.
    if (layout.width > 0) {
      map?.resize();
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View style={style} onLayout={handleLayout}>
      <div ref={containerRef} className="map-canvas" />
      <div className="map-overlays">
        {map && (
          <ProjectionContext value={coordinates => map.project(coordinates)}>
            {showsUserLocation && <FakeUserLocation framedPoints={framedPoints} />}
            {children}
          </ProjectionContext>
        )}
      </div>
    </View>
  );
}
