import { DEMO_FLOORS } from './demoLayout';
import { bundledPlan, demoDrawingKey } from './demoPlans';
import { type FloorPlan, isFacility, type MapNode } from './floorPlan';
import { boundsOf, centreOf, extentOf, nodeAt } from './geometry';
import { createRouter } from './route';

describe.each(['griya-nusa', 'lontara-square'])('%s', id => {
  const { plan } = bundledPlan({ id, planImageKeys: Object.fromEntries(DEMO_FLOORS.map(floor => [floor, demoDrawingKey(id, floor)])) })!;
  const units = plan.nodes.filter(node => node.kind === 'unit' || isFacility(node));

  test('a route leads from every unit and facility to every other, along edges, changing floor only by lift or escalator', () => {
    const route = createRouter(plan);
    const isEdge = (a: MapNode, b: MapNode) => a.edges.includes(b.id) || b.edges.includes(a.id);
    const isRide = ({ kind }: MapNode) => kind === 'lift' || kind === 'escalator';
    const isSound = (from: MapNode, to: MapNode) => {
      const legs = route(from.id, to.id) ?? [];
      return (
        legs[0]?.nodes[0] === from &&
        legs.at(-1)!.nodes.at(-1) === to &&
        legs.every(({ nodes }) => nodes.slice(1).every((node, index) => isEdge(nodes[index]!, node))) &&
        legs.slice(1).every((leg, index) => isRide(leg.nodes[0]!) && isRide(legs[index]!.nodes.at(-1)!))
      );
    };
    expect(units).toHaveLength(57);
    expect(units.flatMap(from => units.filter(to => !isSound(from, to)).map(to => `${from.id} to ${to.id}`))).toEqual([]);
  });

  test('a tap finds the room or the symbol under it, and nothing in a corridor', () => {
    const onFloor = units.filter(unit => unit.floor === 'G');
    expect(onFloor.map(unit => nodeAt(onFloor, centreOf(boundsOf(extentOf(unit))), 30))).toEqual(onFloor);
    expect(nodeAt(onFloor, [360, 540], 30)).toBeUndefined();
  });

  test('an imported plan replaces the bundled one', () => {
    expect(bundledPlan({ id, planImageKeys: { G: 'plan-1234.svg' } })).toBeNull();
  });
});

type Row = [id: string, kind: MapNode['kind'], floor: string, x: number, y: number, ...edges: string[]];
function walk(rows: Row[], from: string, to: string) {
  const nodes = rows.map(([id, kind, floor, x, y, ...edges]) => ({ id, mallId: 'm', kind, floor, x, y, edges }));
  const plan: FloorPlan = { floors: [{ name: 'G', width: 100, height: 100 }], nodes };
  return createRouter(plan)(from, to)?.map(leg => leg.nodes.map(node => node.id).join(' '));
}

test.each(['unit', 'toilet', 'prayer_room'] as const)('the shortest walk wins over the fewest steps, and never cuts through a %s', room => {
  const rows: Row[] = [
    ['a', 'walkway', 'G', 0, 0, 'far', 'near1', 'shop'],
    ['far', 'walkway', 'G', 15, 90, 'b'],
    ['near1', 'walkway', 'G', 10, 5, 'near2'],
    ['near2', 'walkway', 'G', 20, 5, 'b'],
    ['shop', room, 'G', 15, 0, 'b'],
    ['b', 'walkway', 'G', 30, 0],
    ['island', 'walkway', 'G', 50, 50],
  ];
  expect(walk(rows, 'b', 'a')).toEqual(['b near2 near1 a']);
  expect([walk(rows, 'a', 'island'), walk(rows, 'a', 'unknown')]).toEqual([undefined, undefined]);
});

test('floors change at the nearest lift or escalator, and one that is ridden through gets no leg', () => {
  const shaft = (name: string, kind: MapNode['kind'], x: number): Row[] => [
    [`${name}G`, kind, 'G', x, 0, 'a', `${name}1`],
    [`${name}1`, kind, '1', x, 0, `${name}2`],
    [`${name}2`, kind, '2', x, 0, 'b'],
  ];
  const rows: Row[] = [
    ['a', 'unit', 'G', 0, 0],
    ['b', 'unit', '2', 0, 0],
    ...shaft('escalator', 'escalator', 80),
    ...shaft('lift', 'lift', 10),
  ];
  expect(walk(rows, 'a', 'b')).toEqual(['a liftG', 'lift2 b']);
});

test('between equally long routes, floors change at the nearer lift', () => {
  const rows: Row[] = [
    ['a', 'unit', 'G', 0, 0, 'farG', 'nearG'],
    ['farG', 'lift', 'G', 90, 0, 'far1'],
    ['nearG', 'lift', 'G', 10, 0, 'near1'],
    ['far1', 'lift', '1', 90, 0, 'b'],
    ['near1', 'lift', '1', 10, 0, 'b'],
    ['b', 'unit', '1', 100, 0],
  ];
  expect([walk(rows, 'a', 'b'), walk(rows, 'b', 'a')]).toEqual([
    ['a nearG', 'near1 b'],
    ['b far1', 'farG a'],
  ]);
});

test('a route takes the stairs only where no lift or escalator goes', () => {
  const rows: Row[] = [
    ['a', 'walkway', 'G', 0, 0, 'stairsG', 'liftG'],
    ['stairsG', 'stairs', 'G', 1, 0, 'stairs1'],
    ['stairs1', 'stairs', '1', 1, 0, 'b', 'stairsRoof'],
    ['stairsRoof', 'stairs', 'R', 1, 0, 'garden'],
    ['liftG', 'lift', 'G', 100, 100, 'lift1'],
    ['lift1', 'lift', '1', 100, 100, 'b'],
    ['b', 'walkway', '1', 0, 0],
    ['garden', 'unit', 'R', 0, 0],
  ];
  expect(walk(rows, 'a', 'b')).toEqual(['a liftG', 'lift1 b']);
  expect(walk(rows, 'a', 'garden')).toEqual(['a liftG', 'lift1 b stairs1', 'stairsRoof garden']);
});
