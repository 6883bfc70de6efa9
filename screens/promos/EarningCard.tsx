import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import { hasEnded } from '../../domain/common/period';
import { isUsedUp, progressOf, type Promo } from '../../domain/promos/promo';
import { includedBy } from '../../domain/promos/scope';
import { useTenants } from '../../hooks/directory/useTenants';
import { SpendProgress } from './SpendProgress';
import { MAX_NAMED_TENANTS, usePromoSentence } from './usePromoSentence';

/** The tenants that the sentence only counts. */
function TenantList({ promo, label, ids = [] }: { promo: Promo; label: string; ids?: string[] }) {
  const tenants = useTenants(promo.mallIds.length === 1 ? promo.mallIds[0] : undefined).items.filter(({ id }) => ids.includes(id));
  const names = useFormat().list(tenants.map(({ name }) => name));
  return ids.length > MAX_NAMED_TENANTS && names ? <Text variant="small" color="textSecondary">{`${label}: ${names}`}</Text> : null;
}

/** What a promo adds to a receipt, and how far the member has got with it. */
export function EarningCard({ promo, now }: { promo: Promo; now: Date }) {
  const { t } = useTranslation();
  const { earning, standing, offer } = promo;
  const sentence = usePromoSentence(promo, offer?.title, 'member');
  const progress = progressOf(promo);

  function status() {
    if (progress) return <SpendProgress {...progress} />;
    const isSpending = earning?.kind === 'voucher';
    if (isUsedUp(promo)) return <Banner tone="neutral" message={t(isSpending ? 'promos.collect.allGone' : 'promos.earning.budgetGone')} />;
    if (!standing || promo.isLocked || (isSpending ? standing.vouchersLeft : (standing.pointsLeft ?? 1)) > 0) return null;
    const isOthers = isSpending && standing.vouchersWon === 0;
    return (
      <Banner
        tone={isOthers ? 'neutral' : 'success'}
        message={t(isOthers ? 'promos.collect.collectedElsewhere' : 'promos.earning.allHad')}
      />
    );
  }

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile name={earning?.kind === 'voucher' ? 'shopping-bag' : 'stars'} tone="success" />
        <Stack grow gap="xs">
          <Text>{sentence}</Text>
          <Text variant="small" color="textSecondary">
            {t(hasEnded(promo, now) ? 'promos.earning.howAfterEnd' : 'promos.earning.how')}
          </Text>
        </Stack>
      </Row>
      <TenantList promo={promo} label={t('promos.scope.tenants')} ids={includedBy(promo).tenantIds} />
      <TenantList promo={promo} label={t('promos.scope.except')} ids={promo.scope?.excludedTenantIds} />
      {status()}
    </Card>
  );
}
