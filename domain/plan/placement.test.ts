import type { MapNode } from './floorPlan';
import { createLocator } from './locator';
import { createPlacer } from './placement';

const node = (id: string, kind: MapNode['kind'], label?: string): MapNode => ({
  id,
  kind,
  label,
  mallId: 'm',
  floor: 'GF',
  x: 0,
  y: 0,
  edges: [],
});
const PLAN = [
  node('3', 'unit', 'GF-03'),
  node('4', 'unit', 'GF-04'),
  node('5', 'unit', 'GF-05 & 06'),
  node('atrium', 'walkway', 'Atrium'),
  node('corner', 'walkway'),
];
const at = (unit: string, mapNodeId?: string) => ({ floor: 'GF', unit, mapNodeId });

test.each([
  ['gf 03', ['3'], []],
  ['GF/03', ['3'], []],
  ['GF-03, GF-04', ['3', '4'], []],
  ['GF-04 dan GF-03', ['4', '3'], []],
  ['GF-03 & 04', ['3', '4'], []],
  ['GF-03/04', ['3', '4'], []],
  ['GF-02 s/d gf-04', ['3', '4'], ['GF-02']],
  ['GF-03 s.d. 04', ['3', '4'], []],
  ['GF-03 s/d 1-04', [], ['GF-03 s/d 1-04']],
  ['GF-03 to 99', [], ['GF-03 to 99']],
  ['GF-03, gf03,', ['3'], []],
  ['GF-05 & 06', ['5'], []],
  ['atrium', ['atrium'], []],
  ['K-01, Atrium', ['atrium'], ['K-01']],
  ['GF-03, 99', ['3'], ['GF-99']],
  ['Island', [], ['Island']],
])('%s is at %j, and the plan lacks %j', (unit, ids, unknown) => {
  const { nodes, ...location } = createLocator(PLAN)(at(unit));
  expect({ ids: nodes.map(({ id }) => id), ...location }).toMatchObject({ ids, mapNodeId: ids[0] ?? null, unknown });
});

test('a chosen node overrules a unit that does not name it, unless the floor lacks it', () => {
  const locate = createLocator(PLAN);
  expect(locate(at('K-01', 'corner'))).toMatchObject({ mapNodeId: 'corner', units: [], unknown: [] });
  expect(locate(at('GF-03, GF-04', '4'))).toMatchObject({ mapNodeId: '4', units: ['GF-03', 'GF-04'] });
  expect(locate(at('GF-03', 'gone'))).toMatchObject({ mapNodeId: '3' });
});

describe.each([
  ['with a plan', PLAN],
  ['with no plan', []],
])('%s', (_name, plan) => {
  const [shop, kiosk] = [at('GF-03, GF-04'), at('Atrium')];
  const place = createPlacer(plan, [shop, kiosk]);

  test("each of a shop's units is taken, on its floor alone, and not from itself", () => {
    expect(place(at('GF-04'))).toMatchObject({ taken: [{ unit: 'GF-04', occupant: shop }], unknown: [] });
    expect(place(at('gf 03')).taken).toHaveLength(1);
    expect(place({ floor: '1', unit: 'GF-04' }).taken).toEqual([]);
    expect(place(shop).taken).toEqual([]);
  });

  test('kiosks share a landmark', () => expect(place(at('Atrium')).taken).toEqual([]));

  test('a tenant keeps a unit that it already shares, and gains no other', () => {
    expect(place(at('GF-03, GF-04'), at('GF-03')).taken).toEqual([{ unit: 'GF-04', occupant: shop }]);
  });
});
