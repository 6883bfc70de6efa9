import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '../components/Banner';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { DetailRow } from '../components/DetailRow';
import { MediaImage } from '../components/MediaImage';
import { ResourceView } from '../components/ResourceView';
import { Screen } from '../components/Screen';
import { SectionHeader } from '../components/SectionHeader';
import { Text } from '../components/Text';
import { ZoomView } from '../components/zoom/ZoomView';
import { makeStyles } from '../contexts/ThemeContext';
import { formatRupiah } from '../domain/common/money';
import { useReceipt, useTakeUp } from '../hooks/claims/useReceipts';
import type { ScreenProps } from '../navigation/types';
import { ClaimSummary } from './claims/result/ClaimSummary';
import { ReceiptVerdict } from './claims/result/ReceiptVerdict';
import { Timeline } from './claims/Timeline';

function Photo({ imageKey }: { imageKey: string }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  return (
    <View style={styles.photo}>
      <ZoomView aspectRatio={aspectRatio}>
        <MediaImage
          isPrivate
          mediaKey={imageKey}
          label={t('claims.photo')}
          contentFit="contain"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={StyleSheet.absoluteFill}
        />
      </ZoomView>
    </View>
  );
}

export function ReceiptDetailScreen({ route, navigation }: ScreenProps<'ReceiptDetail'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const resource = useReceipt(id);
  const ask = () => navigation.navigate('NewTicket', { topic: 'receipt', refId: id });
  const takeUp = useTakeUp();

  async function sendAgain() {
    const { ok, data } = await takeUp.run({ params: { id } });
    if (ok) navigation.replace('ReceiptDetail', { id: data.id });
  }

  return (
    <Screen resource={resource}>
      <ResourceView resource={resource}>
        {receipt => (
          <>
            <ReceiptVerdict receipt={receipt} />
            <ErrorBanner error={takeUp.error} />
            {receipt.canTakeUp || (takeUp.error && !takeUp.error.isFinal) ? (
              <Button label={t('claims.takeUp.action')} isLoading={takeUp.isPending} onPress={sendAgain} />
            ) : (
              receipt.rejectCode === 'already_submitted' && <Button label={t('claims.result.mine')} onPress={ask} />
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
              <Photo imageKey={receipt.imageKey} />
            ) : (
              <Text variant="small" color="textSecondary" align="center">
                {t('claims.detail.noPhoto')}
              </Text>
            )}
            {receipt.rejectCode !== 'already_submitted' && (
              <Button variant="text" icon="support-agent" label={t('claims.detail.ask')} onPress={ask} />
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  photo: { height: 320, borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.muted },
}));
