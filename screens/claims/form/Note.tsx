import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { ColorName } from '../../../utils/theme';

const GROW = { flex: 1 };

/** One line of guidance, lighter than a banner. */
export function Note({ icon, color, children }: { icon: IconName; color: ColorName; children: string }) {
  return (
    <Row gap="xs" align="flex-start" role={color === 'error' ? 'alert' : undefined}>
      <Icon name={icon} color={color} size={20} />
      <Text variant="small" color={color} style={GROW}>
        {children}
      </Text>
    </Row>
  );
}
