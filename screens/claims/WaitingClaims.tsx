import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';
import { useFormat } from '../../contexts/useFormat';
import { formatRupiah } from '../../domain/common/money';
import { useClaimQueue, type WaitingClaim } from '../../hooks/claims/useClaimQueue';
import { LastDay, UploadProgress, useSetbackText } from './WaitingParts';

function WaitingRow({ claim, onDiscard }: { claim: WaitingClaim; onDiscard: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { retry } = useClaimQueue();
  const setbackText = useSetbackText(claim);
  const { tenantName: tenant, body, progress, setback } = claim;
  return (
    <Stack gap="none">
      <ListRow
        icon="cloud-upload"
        tone="warning"
        title={tenant}
        subtitle={`${formatRupiah(body.amountIdr)} · ${format.date(body.purchaseDate)}`}
        style={styles.summary}
      />
      <Stack gap="sm" style={styles.details}>
        <StatusBadge tone="warning" label={t('claims.waiting.status')} />
        {progress ? <UploadProgress progress={progress} /> : null}
        <Stack gap="none">
          <LastDay claim={claim} />
          <Text variant="small" color="textSecondary">
            {setbackText}
          </Text>
        </Stack>
        <Row wrap justify="flex-end">
          <Button
            size="small"
            variant="text"
            label={t('claims.discard')}
            accessibilityLabel={t('claims.waiting.discardOne', { tenant })}
            isDisabled={Boolean(progress)}
            onPress={onDiscard}
          />
          {setback?.cause !== 'photo_lost' && (
            <Button
              size="small"
              variant="secondary"
              icon="refresh"
              label={t('common.retry')}
              accessibilityLabel={t('claims.waiting.retryOne', { tenant })}
              isLoading={progress !== null}
              onPress={() => retry(claim)}
            />
          )}
        </Row>
      </Stack>
    </Stack>
  );
}

/** The account's claims that are still on this phone. */
export function WaitingClaims() {
  const { t } = useTranslation();
  const { waiting, discard } = useClaimQueue();
  const [doomedId, setDoomedId] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const doomed = waiting.find(({ id }) => id === doomedId);
  if (waiting.length === 0) return null;

  function ask(id: string | null) {
    setHasFailed(false);
    setDoomedId(id);
  }

  async function confirm(claim: WaitingClaim) {
    setIsDiscarding(true);
    await discard(claim).catch(() => setHasFailed(true));
    setIsDiscarding(false);
  }

  return (
    <Card isFlush>
      {waiting.map((claim, index) => (
        <Fragment key={claim.id}>
          {index > 0 && <Divider />}
          <WaitingRow claim={claim} onDiscard={() => ask(claim.id)} />
        </Fragment>
      ))}
      {doomed && (
        <ConfirmDialog
          isOpen
          title={t('claims.discardTitle')}
          message={t('claims.waiting.discardMessage', { tenant: doomed.tenantName })}
          confirm={{ label: t('claims.discard'), variant: 'danger', isLoading: isDiscarding, onPress: () => confirm(doomed) }}
          cancelLabel={t('claims.keep')}
          error={hasFailed ? { message: t('claims.problem.notRemoved') } : null}
          onClose={() => ask(null)}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  summary: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  details: { paddingLeft: 68, paddingRight: spacing.md, paddingBottom: spacing.md },
}));
