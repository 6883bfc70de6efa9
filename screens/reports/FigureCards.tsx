import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

/** A label and its figure. */
export type Line = [string, string];

export function Lines({ lines }: { lines: Line[] }) {
  return (
    <Stack gap="xs">
      {lines.map(([label, figure], index) => (
        <DetailRow key={index} label={label}>
          {figure}
        </DetailRow>
      ))}
    </Stack>
  );
}

/** The figure that a report is read for. */
export function Headline({ title, figure, note, children }: { title: string; figure: string; note: string; children?: ReactNode }) {
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="label">{title}</Text>
        <Text variant="headline" selectable>
          {figure}
        </Text>
        <Text variant="small" color="textSecondary">
          {note}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}

/** One row of a report. */
export function FigureCard({ title, subtitle, figure, lines }: { title: string; subtitle?: string; figure?: string; lines: Line[] }) {
  return (
    <Card>
      <Stack gap="none">
        <Row wrap justify="space-between">
          <Text variant="strong">{title}</Text>
          {figure ? (
            <Text variant="strong" selectable>
              {figure}
            </Text>
          ) : null}
        </Row>
        {subtitle ? (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <Divider />
      <Lines lines={lines} />
    </Card>
  );
}
