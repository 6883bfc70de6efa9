import { Path, Rect } from 'react-native-svg';
import { isFacility, type MapNode } from '../../../domain/plan/floorPlan';
import type { Pen } from './pen';

const SYMBOLS: Partial<Record<MapNode['kind'], string>> = {
  lift: 'M-7 -3 0 -11 7 -3M-7 3 0 11 7 3',
  escalator: 'M-12 8h7L5 -7h7M-5 -8v5',
  stairs: 'M-12 10h6v-7h6v-7h6v-7h6',
  entrance: 'M3 -10h8v20h-8M-11 0H4M-1 -5 4 0 -1 5',
  toilet: 'M-8 -11a1 1 0 1 0 .1 0M-10 -3h4v7h-4zM-8 4v8M7 -11a1 1 0 1 0 .1 0M7 -3 3 6h8zM7 6v6',
  prayer_room: 'M-11 11V3C-11 -4 -3 -5 0 -10 3 -5 11 -4 11 3v8zM0 -10v-3M0 11V5',
  atm: 'M-13 -9h26M-8 -9v19h16V-9M0 -1a2 2 0 1 0 .1 0',
};

export const hasSymbol = ({ kind }: MapNode) => kind in SYMBOLS;

/** A tile around 0, 0. */
export function PlanSymbol({ node, pen }: { node: MapNode; pen: Pen }) {
  const { colors } = pen.theme;
  const fill = node.kind === 'entrance' ? colors.success : isFacility(node) ? colors.info : colors.neutral;
  return (
    <>
      <Rect x={-19} y={-19} width={38} height={38} rx={10} fill={fill} />
      <Path d={SYMBOLS[node.kind]} fill="none" stroke={colors.surface} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" />
    </>
  );
}
