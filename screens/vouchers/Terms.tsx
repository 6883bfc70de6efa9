import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/Divider';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

/** Under a rule, a point for each line. Nothing when there are no terms. */
export function Terms({ terms }: { terms: string }) {
  const { t } = useTranslation();
  const lines = terms.split('\n').filter(line => line.trim() !== '');
  if (lines.length === 0) return null;
  return (
    <Stack gap="sm">
      <Divider />
      <Text variant="label">{t('vouchers.terms')}</Text>
      {lines.map((line, index) => (
        <Row key={index} align="flex-start">
          <Text variant="small" color="textSecondary" aria-hidden>
            •
          </Text>
          <Stack grow>
            <Text variant="small" color="textSecondary">
              {line.replace(/^\s*[-•*]\s+/, '')}
            </Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
