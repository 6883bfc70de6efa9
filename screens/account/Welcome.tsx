import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';

export function Welcome({ icon, title, message }: { icon: IconName; title: string; message: string }) {
  return (
    <Stack gap="sm" style={useStyles().block}>
      <IconTile name={icon} size={56} />
      <Text variant="headline" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ block: { paddingTop: spacing.lg } }));
