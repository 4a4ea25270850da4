// A map marker drawn from React children, which can move smoothly between positions.
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker as GoogleMarker, type MapMarker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MarkerProps } from '../../map';
import { convertToLatLng } from './convertToLatLng';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const FRAME_INTERVAL_MS = 100;
const VIEW_TRACKING_DURATION_MS = 1_000;

export function Marker({
  coordinates: { lat, lng },
  anchor = CENTER_ANCHOR,
  animationDurationMs = 0,
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}: MarkerProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  const [initialPosition] = useState({ lat, lng });
  const displayedPosition = useRef(initialPosition);
  const durationMs = useReducedMotion() ? 0 : animationDurationMs;
  const [isTrackingView, setIsTrackingView] = useState(true);

  // iOS redraws a tracked marker on every frame. Ending that before its layout would crop it.
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsTrackingView(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  // The marker moves through native commands, so an animation renders nothing.
  useEffect(() => {
    const start = displayedPosition.current;
    if (start.lat === lat && start.lng === lng) {
      return;
    }
    function moveMarker(progress: number): void {
      displayedPosition.current = {
        lat: start.lat * (1 - progress) + lat * progress,
        lng: start.lng * (1 - progress) + lng * progress,
      };
      markerRef.current?.setCoordinates(convertToLatLng(displayedPosition.current));
    }
    if (durationMs === 0) {
      moveMarker(1);
      return;
    }
    // animateMarkerToCoordinate ignores its duration on iOS. On Android it throws for a marker that
    // mounted on a covered screen, and the position that it sets is lost when the screen returns.
    const startTime = Date.now();
    const intervalId = setInterval(() => {
      const progress = Math.min((Date.now() - startTime) / durationMs, 1);
      moveMarker(progress);
      if (progress === 1) {
        clearInterval(intervalId);
      }
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [lat, lng, durationMs]);

  return (
    <GoogleMarker
      ref={markerRef}
      coordinate={convertToLatLng(initialPosition)}
      anchor={anchor}
      zIndex={zIndex}
      tracksViewChanges={isTrackingView}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress?.()}
    >
      {/* The marker's bitmap takes its size from this view, so it must not be flattened. */}
      <View collapsable={false}>{children}</View>
    </GoogleMarker>
  );
}
