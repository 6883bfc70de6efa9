import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/DetailRow';
import { Divider } from '../../../components/Divider';
import { ResourceView } from '../../../components/ResourceView';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../contexts/useFormat';
import type { EstimateInput } from '../../../domain/promos/promo';
import { treatOf } from '../../../domain/promos/recipes';
import { REPLAYED_DAYS } from '../../../domain/promos/results';
import { useEstimate } from '../../../hooks/promos/useStaffPromos';
import { useVoucherTemplates } from '../../../hooks/vouchers/useVoucherTemplates';
import { usePromoSentence } from '../usePromoSentence';
import { PayoutRows } from './PayoutRows';

export function StaffSentence({ promo }: { promo: EstimateInput }) {
  const template = useVoucherTemplates().items.find(({ id }) => id === promo.voucherTemplateId);
  return <Text>{usePromoSentence(promo, template?.title, 'staff')}</Text>;
}

/** Whom a promo would reach, and what it would have cost. */
export function Forecast({ promo }: { promo: EstimateInput }) {
  const { t } = useTranslation();
  const format = useFormat();
  const treat = treatOf(promo);
  return (
    <ResourceView resource={useEstimate(promo)}>
      {({ audienceSize, payout, isSampled }) => (
        <Stack gap="sm">
          <DetailRow label={t('promos.forecast.audience')}>{format.count(audienceSize)}</DetailRow>
          {(promo.earning ?? promo.voucherTemplateId) && (
            <>
              <Divider />
              <Text variant="label">
                {treat === 'collect' ? t('promos.forecast.ifAllCollect') : t('promos.forecast.replayed', { days: REPLAYED_DAYS })}
              </Text>
              <PayoutRows payout={payout} treat={treat} />
            </>
          )}
          {isSampled && (
            <Text variant="caption" color="textSecondary">
              {t('promos.forecast.sampled')}
            </Text>
          )}
        </Stack>
      )}
    </ResourceView>
  );
}
