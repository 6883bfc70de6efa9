import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../components/Banner';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { DetailRow } from '../components/DetailRow';
import { ResourceView } from '../components/ResourceView';
import { Screen } from '../components/Screen';
import { SectionHeader } from '../components/SectionHeader';
import { Text } from '../components/Text';
import type { Receipt } from '../domain/claims/receipt';
import { formatRupiah } from '../domain/common/money';
import { useReceipt, useTakeUp } from '../hooks/claims/useReceipts';
import type { ScreenProps } from '../navigation/types';
import { PutRight } from './claims/putRight/PutRight';
import { ScanAgain } from './claims/putRight/ScanAgain';
import { ReceiptPhoto } from './claims/ReceiptPhoto';
import { ClaimSummary } from './claims/result/ClaimSummary';
import { OwnClaimButton } from './claims/result/OwnClaim';
import { ReceiptVerdict } from './claims/result/ReceiptVerdict';
import { Timeline } from './claims/Timeline';
import { BonusLines } from './promos/BonusLines';

const isDisputable = ({ rejectCode, ownClaim }: Receipt) => rejectCode === 'already_submitted' && !ownClaim;

export function ReceiptDetailScreen({ route, navigation }: ScreenProps<'ReceiptDetail'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const resource = useReceipt(id);
  const ask = () => navigation.navigate('NewTicket', { topic: 'receipt', refId: id });
  const open = (other: string) => navigation.replace('ReceiptDetail', { id: other });
  const takeUp = useTakeUp();

  async function sendAgain() {
    const { ok, data } = await takeUp.run({ params: { id } });
    if (ok) open(data.id);
  }

  return (
    <Screen resource={resource}>
      <ResourceView resource={resource}>
        {receipt => (
          <>
            <ReceiptVerdict receipt={receipt} />
            <BonusLines receipt={receipt} />
            <PutRight receipt={receipt} />
            <ScanAgain receipt={receipt} />
            {receipt.ownClaim && <OwnClaimButton claim={receipt.ownClaim} onOpen={open} />}
            <ErrorBanner error={takeUp.error} />
            {receipt.canTakeUp || (takeUp.error && !takeUp.error.isFinal) ? (
              <Button label={t('claims.takeUp.action')} isLoading={takeUp.isPending} onPress={sendAgain} />
            ) : (
              isDisputable(receipt) && <Button label={t('claims.result.mine')} onPress={ask} />
            )}
            <ClaimSummary claim={receipt}>
              <DetailRow label={t('claims.detail.mall')}>{receipt.mallName}</DetailRow>
              {receipt.refundedIdr > 0 && <DetailRow label={t('claims.detail.refunded')}>{formatRupiah(receipt.refundedIdr)}</DetailRow>}
            </ClaimSummary>
            <SectionHeader title={t('claims.detail.timeline')} />
            <Card>
              <Timeline receipt={receipt} />
            </Card>
            {receipt.imageKey ? (
              <ReceiptPhoto imageKey={receipt.imageKey} height={320} />
            ) : (
              <Text variant="small" color="textSecondary" align="center">
                {t('claims.detail.noPhoto')}
              </Text>
            )}
            {!isDisputable(receipt) && <Button variant="text" icon="support-agent" label={t('claims.detail.ask')} onPress={ask} />}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
