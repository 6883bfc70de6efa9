import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <Stack>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {children}
      </Stack>
    </Card>
  );
}
