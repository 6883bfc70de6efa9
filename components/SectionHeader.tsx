import { Button, type Action } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export function SectionHeader({ title, action }: { title: string; action?: Action }) {
  return (
    <Row>
      <Stack grow>
        <Text variant="heading" role="heading">
          {title}
        </Text>
      </Stack>
      {action && <Button variant="text" size="small" {...action} accessibilityLabel={`${action.label}: ${title}`} />}
    </Row>
  );
}
