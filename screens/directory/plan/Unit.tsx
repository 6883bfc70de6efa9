import { memo } from 'react';
import { G, Polygon, Text } from 'react-native-svg';
import { boundsOf, centreOf, extentOf } from '../../../domain/plan/geometry';
import { fonts } from '../../../utils/theme';
import { fitLabel, LINE_HEIGHT } from './fitLabel';
import type { Pen } from './pen';
import type { Place } from './usePlaces';

export const Unit = memo(function Unit({ place, pen, isHighlighted }: { place: Place; pen: Pen; isHighlighted: boolean }) {
  const { colors, categories } = pen.theme;
  const outline = extentOf(place.node);
  const points = outline.join(' ');
  const box = boundsOf(outline);
  const [x, y] = centreOf(box);
  const { lines, size } = fitLabel(place.name, box, 21 * pen.scale);
  const tint = place.tenant ? categories[place.tenant.category] : colors.outline;
  const ink = isHighlighted ? colors.onPrimary : place.tenant ? colors.text : colors.textSecondary;
  const firstBaseline = y + size * (0.35 - ((lines.length - 1) * LINE_HEIGHT) / 2);
  return (
    <G testID={isHighlighted ? 'highlighted-unit' : undefined}>
      <Polygon points={points} fill={isHighlighted ? colors.primary : colors.surface} />
      {!isHighlighted && (
        <Polygon
          points={points}
          fill={tint}
          fillOpacity={place.tenant ? 0.22 : 0.08}
          stroke={tint}
          strokeOpacity={0.6}
          strokeWidth={1.2 * pen.scale}
        />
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
