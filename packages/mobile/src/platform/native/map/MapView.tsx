// The Google map, on both platforms.
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import GoogleMapView, { PROVIDER_GOOGLE, type Camera } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { themes } from '../../../theme/tokens';
import type { MapViewProps } from '../../map';
import { calculateCamera, type CameraPosition, type Size } from './camera';
import { convertToLatLng } from './convertToLatLng';
import { createMapStyle } from './mapStyle';

const CAMERA_ANIMATION_DURATION_MS = 400;

function convertCamera(position: CameraPosition): Camera {
  return { center: convertToLatLng(position), zoom: position.zoom, heading: 0, pitch: 0 };
}

function MeasuredMap({
  size,
  framedPoints,
  padding: { top = 0, right = 0, bottom = 0, left = 0 } = {},
  colorScheme,
  showsUserLocation = false,
  onCenterChange,
  accessibilityLabel,
  children,
}: MapViewProps & { size: Size }): ReactElement {
  const mapRef = useRef<GoogleMapView>(null);
  const [readyCount, setReadyCount] = useState(0);
  const hasUserMovedCameraRef = useRef(false);
  const isMotionReduced = useReducedMotion();
  const mapPadding = { top, right, bottom, left };
  const { lat, lng, zoom } = calculateCamera(framedPoints, size, mapPadding);
  const [initialCamera] = useState(() => convertCamera({ lat, lng, zoom }));

  // The dependencies are numbers, so a new array of the same points does not undo the user's pan.
  useEffect(() => {
    if (readyCount === 0) {
      return;
    }
    hasUserMovedCameraRef.current = false;
    const camera = convertCamera({ lat, lng, zoom });
    if (isMotionReduced) {
      mapRef.current?.setCamera(camera);
    } else {
      mapRef.current?.animateCamera(camera, { duration: CAMERA_ANIMATION_DURATION_MS });
    }
  }, [readyCount, isMotionReduced, lat, lng, zoom, top, right, bottom, left]);

  // Android recreates the map when its screen returns, with the camera from before it was covered.
  function handleMapReady(): void {
    if (readyCount === 0 || !hasUserMovedCameraRef.current) {
      setReadyCount(readyCount + 1);
    }
  }

  return (
    <GoogleMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      initialCamera={initialCamera}
      mapPadding={mapPadding}
      userInterfaceStyle={colorScheme}
      customMapStyle={createMapStyle(themes[colorScheme])}
      showsUserLocation={showsUserLocation}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      zoomControlEnabled={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={({ latitude, longitude }, { isGesture }) => {
        if (isGesture) {
          hasUserMovedCameraRef.current = true;
          onCenterChange?.({ lat: latitude, lng: longitude });
        }
      }}
    >
      {children}
    </GoogleMapView>
  );
}

export function MapView({ style = StyleSheet.absoluteFill, ...props }: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="map"
      style={[{ backgroundColor: themes[props.colorScheme].colors.mapLand }, style]}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {/* Android reads userInterfaceStyle only when it creates the map. */}
      {size && <MeasuredMap key={props.colorScheme} size={size} {...props} />}
    </View>
  );
}
