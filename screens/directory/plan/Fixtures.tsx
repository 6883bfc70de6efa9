import { memo } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';
import type { MapNode } from '../../../domain/plan/floorPlan';
import { pointOf } from '../../../domain/plan/geometry';
import { fonts } from '../../../utils/theme';
import { type Pen, placedAt } from './pen';
import type { Place } from './usePlaces';

const SYMBOLS: Partial<Record<MapNode['kind'], string>> = {
  lift: 'M-7 -3 0 -11 7 -3M-7 3 0 11 7 3',
  escalator: 'M-12 8h7L5 -7h7M-5 -8v5',
  entrance: 'M3 -10h8v20h-8M-11 0H4M-1 -5 4 0 -1 5',
};

/** Lifts, escalators and entrances as symbols, and landmarks by name. A name near a side of the plan runs inward. */
export const Fixtures = memo(function Fixtures({ places, pen, width }: { places: Place[]; pen: Pen; width: number }) {
  const { colors } = pen.theme;
  return places.map(({ node }) => {
    const symbol = SYMBOLS[node.kind];
    if (node.outline || !(symbol || node.label)) return null;
    const side = node.x < width / 4 ? 'start' : node.x > (3 * width) / 4 ? 'end' : 'middle';
    const [x, y] = !symbol ? [0, 6] : side === 'middle' ? [0, 38] : [side === 'start' ? 26 : -26, 6];
    return (
      <G key={node.id} transform={placedAt(pointOf(node), pen)}>
        {symbol && (
          <>
            <Rect x={-19} y={-19} width={38} height={38} rx={10} fill={node.kind === 'entrance' ? colors.success : colors.neutral} />
            <Path d={symbol} fill="none" stroke={colors.surface} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" />
          </>
        )}
        {node.label && (
          <Text x={x} y={y} textAnchor={symbol ? side : 'middle'} fontSize={16} fontFamily={fonts.medium} fill={colors.textSecondary}>
            {node.label}
          </Text>
        )}
      </G>
    );
  });
});
