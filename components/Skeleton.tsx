import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { makeStyles } from '../contexts/ThemeContext';
import { Card } from './Card';
import { Row, Stack } from './Stack';

export function Skeleton({ width = '100%', height = 16 }: { width?: DimensionValue; height?: number }) {
  return <View style={[useStyles().block, { width, height }]} />;
}

export function SkeletonRows({ count = 4 }: { count?: number }) {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')} gap="sm">
      {Array.from({ length: count }, (_, row) => (
        <Card key={row}>
          <Row gap="md">
            <Skeleton width={44} height={44} />
            <Stack grow gap="sm">
              <Skeleton width="70%" />
              <Skeleton width="40%" height={12} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({ block: { backgroundColor: colors.muted, borderRadius: radius.control } }));
