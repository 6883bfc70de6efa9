import { memo } from 'react';
import { G, Polygon, Text } from 'react-native-svg';
import { boundsOf, centreOf, extentOf } from '../../../domain/plan/geometry';
import { fonts } from '../../../utils/theme';
import { fitLabel, LINE_HEIGHT } from './fitLabel';
import { type Pen, placedAt } from './pen';
import { hasSymbol, PlanSymbol } from './PlanSymbol';
import type { Place } from './usePlaces';

/** A room in its walls: a shop with its name, or a facility with its symbol above its name. */
export const Unit = memo(function Unit({ place, pen, isHighlighted }: { place: Place; pen: Pen; isHighlighted: boolean }) {
  const { colors, categories } = pen.theme;
  const outline = extentOf(place.node);
  const points = outline.join(' ');
  const box = boundsOf(outline);
  const [x, y] = centreOf(box);
  const [tenant] = place.tenants;
  const symbolHeight = hasSymbol(place.node) ? Math.min(44 * pen.scale, box.height / 2) : 0;
  const { lines, size } = fitLabel(place.name, { ...box, height: box.height - symbolHeight }, 21 * pen.scale);
  const tint = tenant ? categories[tenant.category] : colors.outline;
  const ink = isHighlighted ? colors.onPrimary : tenant ? colors.text : colors.textSecondary;
  const firstBaseline = y + symbolHeight / 2 + size * (0.35 - ((lines.length - 1) * LINE_HEIGHT) / 2);
  return (
    <G testID={isHighlighted ? 'highlighted-unit' : undefined}>
      <Polygon points={points} fill={isHighlighted ? colors.primary : colors.surface} />
      {!isHighlighted && (
        <Polygon
          points={points}
          fill={tint}
          fillOpacity={tenant ? 0.22 : 0.08}
          stroke={tint}
          strokeOpacity={0.6}
          strokeWidth={1.2 * pen.scale}
        />
      )}
      {symbolHeight > 0 && (
        <G transform={placedAt([x, y - (lines.length * size * LINE_HEIGHT) / 2], { ...pen, scale: symbolHeight / 44 })}>
          <PlanSymbol node={place.node} pen={pen} />
        </G>
      )}
      {lines.map((line, index) => (
        <Text
          key={index}
          x={x}
          y={firstBaseline + index * size * LINE_HEIGHT}
          textAnchor="middle"
          fontSize={size}
          fontFamily={fonts.medium}
          fill={ink}
        >
          {line}
        </Text>
      ))}
    </G>
  );
});
