import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import { formatSerial, PICK_UP_DAYS, type Redeemed, type Reward } from '../../domain/rewards/reward';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useMallsOf } from '../../hooks/malls/useMallsOf';
import { useRedeemReward } from '../../hooks/rewards/useRewards';
import { NotificationOffer } from '../notifications/NotificationOffer';
import { Conditions } from '../vouchers/Conditions';
import { RewardSummary } from './RewardSummary';

interface RedeemSheetProps {
  reward: Reward;
  balance: number;
  obstacle: string | null;
  onClose: () => void;
}

function PointsRow({ label, count }: { label: string; count: number }) {
  return <DetailRow label={label}>{useTranslation().t('common.points', { count })}</DetailRow>;
}

function RedeemedSheet({ reward, redeemed, onClose }: Pick<RedeemSheetProps, 'reward' | 'onClose'> & { redeemed: Redeemed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEntry = redeemed.kind === 'draw_entry';

  function open() {
    onClose();
    if (isEntry) navigation.navigate('DrawEntries');
    else navigation.navigate('VoucherDetail', { id: redeemed.id });
  }

  const confirm = { label: t(isEntry ? 'nav.drawEntries' : 'promos.collect.view'), onPress: open };
  const message = isEntry ? t('rewards.done.draw_entry', { serial: formatSerial(redeemed.serial) }) : t(`rewards.done.${redeemed.kind}`);
  return (
    <ConfirmDialog
      isOpen
      isCentered={false}
      title={t('rewards.done.title')}
      confirm={confirm}
      cancelLabel={t('common.done')}
      onClose={onClose}
    >
      <Banner tone="success" title={isEntry ? reward.title : redeemed.title} message={message} />
      <PointsRow label={t('rewards.balance')} count={redeemed.balance} />
      {!isEntry && <NotificationOffer after="voucher" />}
    </ConfirmDialog>
  );
}

export function RedeemSheet({ reward, balance, obstacle, onClose }: RedeemSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { zone } = useMallsOf(reward.mallIds);
  const isOnline = useIsOnline();
  const { run, isPending, error, reset } = useRedeemReward();
  const [redeemed, setRedeemed] = useState<Redeemed>();
  useEffect(reset, [reset, isOnline]);
  if (redeemed) return <RedeemedSheet reward={reward} redeemed={redeemed} onClose={onClose} />;

  const { id, costPoints, draw, template } = reward;
  const redeem = async () => setRedeemed((await run({ params: { id }, query: { costPoints } })).data);
  const terms = [...new Set([reward.description, template?.terms])].filter(Boolean).join('\n');
  const note = draw
    ? t('rewards.confirm.draw_entry', { name: draw.name, time: format.dateTime(draw.closesAt, zone) })
    : t(template ? 'rewards.confirm.voucher' : 'rewards.confirm.gift', { count: template?.validDays ?? PICK_UP_DAYS });
  // Being offline is only the phone's guess, so the tap is still tried.
  const isOffline = error ? error.kind === 'offline' : !isOnline;
  return (
    <ConfirmDialog
      isOpen
      isCentered={false}
      title={t('rewards.confirm.title')}
      confirm={{ label: t('rewards.confirm.action', { count: costPoints }), isLoading: isPending, onPress: redeem }}
      error={isOffline ? { message: t('rewards.needsConnection') } : error}
      onClose={() => isPending || onClose()}
    >
      <RewardSummary reward={reward} />
      {terms ? <Text variant="small">{terms}</Text> : null}
      <Stack gap="sm">
        {template?.title && template.title !== reward.title ? (
          <DetailRow label={t('rewards.confirm.youGet')}>{template.title}</DetailRow>
        ) : null}
        {template && <Conditions of={template} />}
        <PointsRow label={t('rewards.balance')} count={balance} />
        <PointsRow label={t('rewards.confirm.cost')} count={costPoints} />
        <Divider />
        {obstacle === null ? (
          <PointsRow label={t('rewards.confirm.after')} count={balance - costPoints} />
        ) : (
          <Text variant="label" color="warning">
            {obstacle}
          </Text>
        )}
      </Stack>
      <Banner message={note} />
    </ConfirmDialog>
  );
}
