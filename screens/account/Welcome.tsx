import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';
import { Logo } from './Logo';

export function Welcome({ title, message }: { title: string; message: string }) {
  return (
    <Stack gap="sm" style={useStyles().block}>
      <Logo />
      <Text variant="headline" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ block: { paddingTop: spacing.lg } }));
