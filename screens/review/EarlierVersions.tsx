import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import type { ClaimCase } from '../../domain/claims/review';
import { formatRupiah } from '../../domain/common/money';
import { useMall } from '../../hooks/malls/useMall';

/** Each correction that the member made: what it changed, and why the claim was in review before it. */
export function EarlierVersions({ claim }: { claim: ClaimCase }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useMall().zoneOf(claim.mallId);
  const { earlierVersions } = claim;
  if (earlierVersions.length === 0) return null;

  const wordsFor = (version: ClaimCase['earlierVersions'][number] | ClaimCase) => ({
    total: formatRupiah(version.amountIdr),
    tenant: version.tenantName,
    number: version.receiptNo ?? t('review.reason.no_number'),
    date: format.date(version.purchaseDate),
  });
  return (
    <Card>
      <Stack gap="sm">
        <Text variant="strong">{t('review.versions.title', { count: earlierVersions.length })}</Text>
        {earlierVersions.map((version, index) => {
          const [from, to] = [wordsFor(version), wordsFor(earlierVersions[index + 1] ?? claim)];
          const changed = (['total', 'tenant', 'number', 'date'] as const).filter(field => from[field] !== to[field]);
          return (
            <Stack key={index} gap="none">
              {changed.map(field => (
                <Text key={field} selectable variant="label">
                  {t('review.versions.change', { field: t(`review.field.${field}`), from: from[field], to: to[field] })}
                </Text>
              ))}
              <Text variant="caption" color="textSecondary">
                {t('review.versions.before', {
                  time: format.dateTime(version.replacedAt, zone),
                  reasons: version.reviewReasons.map(reason => t(`review.reason.${reason}`)).join(', '),
                })}
              </Text>
            </Stack>
          );
        })}
      </Stack>
    </Card>
  );
}
