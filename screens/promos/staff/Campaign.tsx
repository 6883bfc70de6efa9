import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { ResourceView } from '../../../components/ResourceView';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../contexts/useFormat';
import { isBudgetGone, type PromoPhase, promoPhase, type StaffPromo } from '../../../domain/promos/promo';
import { useNow } from '../../../hooks/device/useNow';
import { useMallsOf } from '../../../hooks/malls/useMallsOf';
import { usePromoResults, useStaffPromo } from '../../../hooks/promos/useStaffPromos';
import { CampaignActions } from './CampaignActions';
import { Forecast, StaffSentence } from './Forecast';
import { PhaseBadge } from './PhaseBadge';
import { Results } from './Results';

function Summary({ promo, phase }: { promo: StaffPromo; phase: PromoPhase }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { names, zone } = useMallsOf(promo.mallIds);
  return (
    <Card>
      <PhaseBadge phase={phase} />
      <Text variant="title" role="heading">
        {promo.title}
      </Text>
      {(promo.earning ?? promo.voucherTemplateId ?? promo.audience) && <StaffSentence promo={promo} />}
      {promo.hasLostTenant && <Banner tone="warning" message={t('promos.staff.lostTenant')} />}
      {isBudgetGone(promo) && <Banner tone="warning" message={t('promos.staff.budgetGone')} />}
      <DetailRow label={t('promos.editor.starts')}>{format.dateTime(promo.startsAt, zone)}</DetailRow>
      <DetailRow label={t('promos.editor.ends')}>{format.dateTime(promo.endsAt, zone)}</DetailRow>
      <DetailRow label={t('promos.editor.malls')}>{names}</DetailRow>
      <DetailRow label={t('promos.editor.audience')}>
        {t(promo.memberOnly || promo.audience ? 'promos.membersOnly' : 'promos.staff.everyone')}
      </DetailRow>
      {promo.minTier && <DetailRow label={t('promos.editor.minTier')}>{t(`promos.tiers.${promo.minTier}`)}</DetailRow>}
    </Card>
  );
}

/** One promo for its staff: where it stands, how it is doing, and the next step. */
export function Campaign({ id, onArchived }: { id: string; onArchived: () => void }) {
  const { t } = useTranslation();
  const resource = useStaffPromo(id);
  const results = usePromoResults(id);
  const now = useNow(1_000);
  const promo = resource.data;
  return (
    <Screen resource={results} footer={promo && <CampaignActions promo={promo} now={now} onArchived={onArchived} />}>
      <ResourceView resource={resource}>
        {data => (
          <>
            <Summary promo={data} phase={promoPhase(data, now)} />
            {['draft', 'scheduled'].includes(promoPhase(data, now)) && !results.data?.payout?.members ? (
              <>
                <SectionHeader title={t('promos.forecast.title')} />
                <Card>
                  <Forecast promo={data} />
                </Card>
              </>
            ) : (
              <>
                <SectionHeader title={t('promos.results.title')} />
                <ResourceView resource={results}>{counts => <Results promo={data} results={counts} />}</ResourceView>
              </>
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
