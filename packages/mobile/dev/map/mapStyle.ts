// The MapLibre style. It has no `glyphs` URL, so labels are drawn with the page's own fonts.
import type { FeatureCollection } from 'geojson';
import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { themes } from '../../src/theme';
import basemapJson from './basemap.geojson?raw';
import { areaFeatures, streetFeatures } from './gazetteer';

export const SIDE_STREET_SOURCE = 'sideStreets';
export const SIDE_STREET_MIN_ZOOM = 12.2;

// Bundled, because MapLibre logs an error when a reload or airplane mode interrupts its request.
const basemap = JSON.parse(basemapJson) as FeatureCollection;

/** Interpolates between `zoom, value` pairs. */
function interpolateByZoom(...stops: number[]): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.4], ['zoom'], ...stops];
}

function matchKind(kind: string): ExpressionSpecification {
  return ['==', ['get', 'kind'], kind];
}

function createFillLayer(kind: string, color: string): LayerSpecification {
  return {
    id: kind,
    type: 'fill',
    source: 'basemap',
    filter: matchKind(kind),
    paint: { 'fill-color': color },
  };
}

export function createMapStyle(colorScheme: 'light' | 'dark'): StyleSpecification {
  const { colors } = themes[colorScheme];
  const lineLayout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  const labelPaint = {
    'text-color': colors.textMuted,
    'text-halo-color': colors.mapLand,
    'text-halo-width': 1.5,
  };
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      basemap: { type: 'geojson', data: basemap },
      gazetteer: {
        type: 'geojson',
        data: { type: 'FeatureCollection', features: [...streetFeatures, ...areaFeatures] },
      },
      [SIDE_STREET_SOURCE]: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.mapLand } },
      {
        id: 'sideStreet',
        type: 'line',
        source: SIDE_STREET_SOURCE,
        minzoom: SIDE_STREET_MIN_ZOOM,
        paint: { 'line-color': colors.mapRoad, 'line-width': interpolateByZoom(12, 0.5, 17, 8) },
      },
      createFillLayer('park', colors.mapPark),
      createFillLayer('water', colors.mapWater),
      {
        id: 'street',
        type: 'line',
        source: 'gazetteer',
        filter: matchKind('street'),
        layout: lineLayout,
        paint: {
          'line-color': colors.mapRoad,
          'line-width': interpolateByZoom(8, 0.4, 12, 2.5, 17, 20),
        },
      },
      {
        id: 'freeway',
        type: 'line',
        source: 'basemap',
        filter: matchKind('freeway'),
        layout: lineLayout,
        paint: { 'line-color': colors.mapFreeway, 'line-width': interpolateByZoom(8, 1.4, 17, 22) },
      },
      {
        id: 'streetLabel',
        type: 'symbol',
        source: 'gazetteer',
        filter: matchKind('street'),
        minzoom: 12,
        layout: {
          'symbol-placement': 'line',
          'text-field': ['get', 'name'],
          'text-font': ['Inter-Medium'],
          'text-size': interpolateByZoom(12, 10, 16, 12),
        },
        paint: labelPaint,
      },
      {
        id: 'areaLabel',
        type: 'symbol',
        source: 'gazetteer',
        filter: matchKind('area'),
        maxzoom: 14.5,
        layout: {
          // A larger area has more points, and its label takes priority in a collision.
          'symbol-sort-key': ['-', ['get', 'pointCount']],
          'text-field': ['get', 'name'],
          'text-font': ['Inter-Medium'],
          'text-max-width': 7,
          'text-padding': 14,
          'text-size': interpolateByZoom(9, 11, 14, 14),
        },
        paint: labelPaint,
      },
    ],
  };
}
