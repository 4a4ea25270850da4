import { buildGeocodeResult, buildIntersection } from '../../../test/factories';
import { getPinLabel } from './pinLabels';

const ADDRESS = buildGeocodeResult({ label: '5420 York Blvd', precision: 'address' });
const LANDMARK = buildGeocodeResult({ label: 'Occidental College', precision: 'landmark' });
const CONTEXT = { point: ADDRESS, area: 'Highland Park', nearestIntersection: null };

describe('getPinLabel in address mode', () => {
  const context = { ...CONTEXT, mode: 'address' } as const;

  it('keeps the address when the pin moves a short distance', () => {
    const point = { lat: ADDRESS.lat + 0.001, lng: ADDRESS.lng };
    expect(getPinLabel({ ...context, point, result: ADDRESS }).label).toBe('5420 York Blvd');
  });

  it('drops the address when the pin moves a long distance', () => {
    const point = { lat: ADDRESS.lat + 0.01, lng: ADDRESS.lng };
    expect(getPinLabel({ ...context, point, result: ADDRESS }).label).toBe('Highland Park');
  });

  it('marks an intersection a few minutes away as nearby', () => {
    const nearestIntersection = buildIntersection({ walkingMinutes: 4 });
    expect(getPinLabel({ ...context, nearestIntersection })).toEqual({
      label: nearestIntersection.label,
      kind: 'nearby',
    });
  });
});

describe('getPinLabel in intersection mode', () => {
  const context = { ...CONTEXT, mode: 'intersection' } as const;

  it('never returns an address', () => {
    expect(getPinLabel({ ...context, result: ADDRESS }).label).toBe('Highland Park');
  });

  it('keeps a landmark', () => {
    expect(getPinLabel({ ...context, result: LANDMARK }).label).toBe('Occidental College');
  });

  it('returns the intersection under the pin', () => {
    const nearestIntersection = buildIntersection({ walkingMinutes: 1 });
    expect(getPinLabel({ ...context, nearestIntersection }).label).toBe(nearestIntersection.label);
  });

  it('returns the area when the nearest intersection is a few minutes away', () => {
    const nearestIntersection = buildIntersection({ walkingMinutes: 4 });
    expect(getPinLabel({ ...context, nearestIntersection }).label).toBe('Highland Park');
  });
});
