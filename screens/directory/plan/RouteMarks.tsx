import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Polyline, Rect, Text } from 'react-native-svg';
import type { MapNode } from '../../../domain/plan/floorPlan';
import { pointOf } from '../../../domain/plan/geometry';
import { fonts } from '../../../utils/theme';
import { type Pen, placedAt } from './pen';
import type { Step } from './steps';

const ARROWS = { up: 'M0 8V-8M-7 -1 0 -8 7 -1', down: 'M0 -8V8M-7 1 0 8 7 1' };
const ROUND = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export function RouteLines({ steps, pen: { theme, scale } }: { steps: Step[]; pen: Pen }) {
  return steps.map(({ nodes }, index) => {
    const points = nodes.map(pointOf).join(' ');
    return (
      <G key={index} testID="route-line">
        <Polyline {...ROUND} points={points} stroke={theme.colors.surface} strokeWidth={14 * scale} />
        <Polyline {...ROUND} points={points} stroke={theme.colors.primary} strokeWidth={8 * scale} />
      </G>
    );
  });
}

/** A tag over the lift, escalator or stairs, with the floor to go to. */
function FloorChange({ step: { nodes, ride }, pen }: { step: Step; pen: Pen }) {
  const { t } = useTranslation();
  const { colors } = pen.theme;
  const node = nodes.at(-1);
  if (!ride || !node) return null;
  const text = t('common.floor', { floor: ride.toFloor });
  const half = 24 + text.length * 5.2;
  return (
    <G transform={placedAt(pointOf(node), pen)}>
      <Rect x={-half} y={-66} width={2 * half} height={38} rx={19} fill={colors.accent} />
      <Path d="M-8 -29 0 -20 8 -29z" fill={colors.accent} />
      <Path {...ROUND} d={ARROWS[ride.direction]} transform={`translate(${20 - half} -47)`} stroke={colors.onAccent} strokeWidth={3} />
      <Text x={10} y={-40} textAnchor="middle" fontSize={19} fontFamily={fonts.bold} fill={colors.onAccent}>
        {text}
      </Text>
    </G>
  );
}

export function RouteEnds({ steps, start, goal, pen }: { steps: Step[]; start?: MapNode; goal?: MapNode; pen: Pen }) {
  const { colors } = pen.theme;
  return (
    <>
      {start && (
        <G transform={placedAt(pointOf(start), pen)}>
          <Circle r={30} fill={colors.success} fillOpacity={0.25} />
          <Circle r={14} fill={colors.success} stroke={colors.surface} strokeWidth={5} />
        </G>
      )}
      {goal && (
        <G transform={placedAt(pointOf(goal), pen)}>
          <Path
            d="M0 0C-6 -10 -16 -17 -16 -29a16 16 0 0 1 32 0C16 -17 6 -10 0 0z"
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={3}
          />
          <Circle cy={-29} r={6} fill={colors.surface} />
        </G>
      )}
      {steps.map((step, index) => (
        <FloorChange key={index} step={step} pen={pen} />
      ))}
    </>
  );
}
