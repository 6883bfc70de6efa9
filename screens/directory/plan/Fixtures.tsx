import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Text } from 'react-native-svg';
import { isFacility } from '../../../domain/plan/floorPlan';
import { pointOf } from '../../../domain/plan/geometry';
import { fonts } from '../../../utils/theme';
import { type Pen, placedAt } from './pen';
import { hasSymbol, PlanSymbol } from './PlanSymbol';
import type { Place } from './usePlaces';

const MAX_KIOSK_LINES = 3;
const LINE = 20;

/** What has no walls: symbols, and facilities and landmarks by name with their kiosks below. A name near a side of the plan runs inward. */
export const Fixtures = memo(function Fixtures({ places, pen, width }: { places: Place[]; pen: Pen; width: number }) {
  const { t } = useTranslation();
  const { colors } = pen.theme;
  return places.map(({ node, name, tenants }) => {
    if (node.outline) return null;
    const isSymbol = hasSymbol(node);
    const side = node.x < width / 4 ? 'start' : node.x > (3 * width) / 4 ? 'end' : 'middle';
    const [x, y] = !isSymbol ? [0, 18] : side === 'middle' ? [0, 38] : [side === 'start' ? 26 : -26, 6];
    const kiosks = tenants.map(tenant => tenant.name);
    if (kiosks.length > MAX_KIOSK_LINES) {
      const unnamed = kiosks.splice(MAX_KIOSK_LINES - 1);
      kiosks.push(t('directory.plan.moreTenants', { more: unnamed.length }));
    }
    const lines = [
      ...((node.label ?? isFacility(node)) ? [{ text: name, fill: colors.textSecondary }] : []),
      ...kiosks.map(text => ({ text, fill: colors.text })),
    ];
    return (
      <G key={node.id} transform={placedAt(pointOf(node), pen)}>
        {isSymbol && <PlanSymbol node={node} pen={pen} />}
        {lines.map(({ text, fill }, index) => (
          <Text
            key={index}
            x={x}
            y={y + index * LINE}
            textAnchor={isSymbol ? side : 'middle'}
            fontSize={16}
            fontFamily={fonts.medium}
            fill={fill}
          >
            {text}
          </Text>
        ))}
      </G>
    );
  });
});
