// The main streets and area names of the server's bundled gazetteer, as GeoJSON.
import { csvParse } from 'd3-dsv';
import type { Feature, LineString, Point } from 'geojson';

export type LngLat = [lng: number, lat: number];

const streetFiles = import.meta.glob<string>(
  '../../../server/src/esquina/geocoding/data/streets/*.csv',
  { query: '?raw', import: 'default', eager: true },
);
const areaFiles = import.meta.glob<string>('../../../server/src/esquina/geocoding/data/areas.csv', {
  query: '?raw',
  import: 'default',
  eager: true,
});

/** Parses `lat lng;lat lng`, ignoring house numbers. */
function parsePoints(field: string): LngLat[] {
  return field.split(';').map(point => {
    const [lat, lng] = point.trim().split(' ');
    return [Number(lng), Number(lat)];
  });
}

export const streets = Object.values(streetFiles)
  .flatMap(csv => csvParse<'name' | 'vertices'>(csv))
  .map(({ name, vertices }) => ({ name, points: parsePoints(vertices) }));

export const streetFeatures = streets.map(({ name, points }): Feature<LineString> => ({
  type: 'Feature',
  properties: { kind: 'street', name },
  geometry: { type: 'LineString', coordinates: points },
}));

export const areaFeatures = Object.values(areaFiles)
  .flatMap(csv => csvParse<'name' | 'kind' | 'points'>(csv))
  .filter(({ kind }) => kind !== 'district')
  .map((row): Feature<Point> => {
    const points = parsePoints(row.points);
    return {
      type: 'Feature',
      properties: { kind: 'area', name: row.name, pointCount: points.length },
      geometry: { type: 'Point', coordinates: points[0] ?? [] },
    };
  });
