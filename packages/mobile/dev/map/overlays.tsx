// Markers, lines and circles. They are DOM elements above the canvas, so that markers are the app's
// own components and updating an overlay does not repaint the map.
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
} from 'react';

import type {
  CircleProps,
  Coordinates,
  MapViewProps,
  MarkerProps,
  PolylineProps,
} from '../../src/platform';

const METERS_PER_DEGREE_LATITUDE = 111_195;
/** As on a phone, every marker is above every line and circle. */
const MARKER_BASE_Z_INDEX = 1_000;
/** The fake user stands about a block from the first framed point. */
const USER_OFFSET_DEGREES = 0.0008;

/** Converts coordinates to pixels. The map provides a new function when its camera moves. */
export type Projection = (coordinates: Coordinates) => { x: number; y: number };

export const ProjectionContext = createContext<Projection | null>(null);

function useProjection(): Projection {
  const project = useContext(ProjectionContext);
  if (project === null) {
    throw new Error('A map overlay must be rendered inside <MapView>');
  }
  return project;
}

function useAnimatedCoordinates({ lat, lng }: Coordinates, durationMs: number): Coordinates {
  const [current, setCurrent] = useState({ lat, lng });
  const getCurrent = useEffectEvent(() => current);

  useEffect(() => {
    const start = getCurrent();
    if (start.lat === lat && start.lng === lng) {
      return;
    }
    const startedAt = performance.now();
    let frameId = requestAnimationFrame(function renderFrame() {
      const progress =
        durationMs > 0 ? Math.min(1, (performance.now() - startedAt) / durationMs) : 1;
      setCurrent({
        lat: start.lat + (lat - start.lat) * progress,
        lng: start.lng + (lng - start.lng) * progress,
      });
      if (progress < 1) {
        frameId = requestAnimationFrame(renderFrame);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [lat, lng, durationMs]);

  return current;
}

export function FakeMarker({
  coordinates,
  anchor = { x: 0.5, y: 0.5 },
  animationDurationMs = 0,
  zIndex = 0,
  accessibilityLabel,
  onPress,
  children,
}: MarkerProps): ReactElement {
  const project = useProjection();
  const { x, y } = project(useAnimatedCoordinates(coordinates, animationDurationMs));
  return (
    <div
      className="map-marker"
      role={onPress ? 'button' : accessibilityLabel && 'img'}
      aria-label={accessibilityLabel}
      onClick={onPress}
      style={{
        zIndex: MARKER_BASE_Z_INDEX + zIndex,
        transform: `translate(${x}px, ${y}px) translate(${-100 * anchor.x}%, ${-100 * anchor.y}%)`,
      }}
    >
      {children}
    </div>
  );
}

export function FakeUserLocation({
  framedPoints: [firstPoint],
}: Pick<MapViewProps, 'framedPoints'>): ReactElement | null {
  if (!firstPoint) return null;
  const lat = firstPoint.lat - USER_OFFSET_DEGREES;
  const lng = firstPoint.lng + USER_OFFSET_DEGREES;
  return (
    <FakeMarker coordinates={{ lat, lng }}>
      <div className="map-user-location" />
    </FakeMarker>
  );
}

export function FakePolyline({ points, color, width, zIndex }: PolylineProps): ReactElement {
  const project = useProjection();
  return (
    <svg aria-hidden style={{ zIndex }}>
      <polyline
        points={points
          .map(project)
          .map(({ x, y }) => `${x},${y}`)
          .join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}

export function FakeCircle({
  center,
  radiusMeters,
  fillColor,
  strokeColor,
}: CircleProps): ReactElement {
  const project = useProjection();
  const { x, y } = project(center);
  const north = project({ ...center, lat: center.lat + radiusMeters / METERS_PER_DEGREE_LATITUDE });
  return (
    <svg aria-hidden>
      <circle cx={x} cy={y} r={y - north.y} fill={fillColor} stroke={strokeColor} />
    </svg>
  );
}
