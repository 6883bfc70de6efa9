import type { ReactNode } from 'react';
import { Row } from './Stack';
import { Text } from './Text';

/** A label and its value, on one line where they fit. */
export function DetailRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row wrap justify="space-between">
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text variant="label" selectable style={FITS}>
          {children}
        </Text>
      ) : (
        children
      )}
    </Row>
  );
}

const FITS = { maxWidth: '100%', marginStart: 'auto' } as const;
