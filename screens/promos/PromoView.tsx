import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';
import { useFormat } from '../../contexts/useFormat';
import { msLeft } from '../../domain/common/period';
import { isEndingSoon, type Offer, type Promo } from '../../domain/promos/promo';
import { useMallsOf } from '../../hooks/malls/useMallsOf';
import { Conditions } from '../vouchers/Conditions';
import { Terms } from '../vouchers/Terms';
import { Countdown } from './Countdown';
import { EarningCard } from './EarningCard';
import { PromoArtwork } from './PromoArtwork';
import { PromoBadges } from './PromoBadges';
import { TierLock } from './TierLock';

function OfferCard({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const limits = [t('vouchers.validFor', { count: offer.validDays }), t('vouchers.perMember', { count: offer.perMemberLimit })];
  return (
    <Card>
      <Row gap="md">
        <IconTile name="confirmation-number" tone="warning" />
        <Stack grow gap="none">
          <Text variant="strong">{offer.title}</Text>
          <Text variant="small" color="textSecondary">
            {limits.join(' · ')}
          </Text>
        </Stack>
      </Row>
      <Conditions of={offer} />
      <Terms terms={offer.terms} />
    </Card>
  );
}

interface PromoViewProps {
  promo: Promo;
  now: Date;
  onOpenTenant?: () => void;
  isPreview?: boolean;
}

/** A promo as shoppers read it. Staff preview it through the same part. */
export function PromoView({ promo, now, onOpenTenant, isPreview }: PromoViewProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { names, zone } = useMallsOf(promo.mallIds);
  const { tenant } = promo;
  return (
    <Stack>
      {promo.imageKey && <PromoArtwork promo={promo} isForStaff={isPreview} style={styles.artwork} />}
      <Stack gap="sm">
        <PromoBadges promo={promo} now={now} />
        <Text variant="headline" role="heading">
          {promo.title}
        </Text>
        {promo.body ? <Text color="textSecondary">{promo.body}</Text> : null}
      </Stack>
      {promo.isLocked && (!promo.offer || promo.earning) && <TierLock promo={promo} />}
      {promo.earning && <EarningCard promo={promo} now={now} />}
      {isEndingSoon(promo, now) && <Countdown ms={msLeft(promo, now)} />}
      {promo.offer && <OfferCard offer={promo.offer} />}
      <Card isFlush>
        <ListRow icon="event" title={t('promos.period')} subtitle={format.range(promo.startsAt, promo.endsAt, zone)} />
        <Divider />
        {tenant ? (
          <ListRow
            icon="storefront"
            title={tenant.name}
            subtitle={`${names} · ${t('common.floor', tenant)} · ${tenant.unit}`}
            onPress={onOpenTenant}
          />
        ) : (
          <ListRow icon="place" title={t(promo.offer ? 'promos.runsAt' : 'promos.where')} subtitle={names} />
        )}
      </Card>
    </Stack>
  );
}

const useStyles = makeStyles(({ radius }) => ({ artwork: { borderRadius: radius.card } }));
