import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row, Stack } from '../../../components/Stack';
import { TapGuard } from '../../../components/TapGuard';
import { Text } from '../../../components/Text';
import { isAboutDetails } from '../../../domain/claims/correction';
import type { Receipt } from '../../../domain/claims/receipt';
import { useSession } from '../../../hooks/account/useSession';
import { usePutRight } from '../../../hooks/claims/useReceipts';
import { Note } from '../form/Note';
import { CorrectSheet, correctionFailure } from './CorrectSheet';
import { useReasons } from './useReasons';
import { WithdrawDialog } from './WithdrawDialog';

/** Whether a correction is the thing to do, and so has the screen's dominant button. */
export const invitesCorrection = ({ offer, doubts, correctionsLeft }: Receipt) =>
  correctionsLeft > 0 && (offer !== null || doubts.some(isAboutDetails));

function Actions({ receipt, offered }: { receipt: Receipt; offered: string[] }) {
  const { t } = useTranslation();
  const correction = usePutRight('correct');
  const [open, setOpen] = useState<'correct' | 'withdraw' | null>(null);
  const { id, offer, correctionsLeft } = receipt;
  const opener = (next: typeof open) => () => {
    correction.reset();
    setOpen(next);
  };
  const other = { isDisabled: correction.isPending, style: GROWS };
  return (
    <>
      <ErrorBanner error={correctionFailure(correction.error, t)} />
      <TapGuard>
        {offer && (
          <Button
            label={offered.length > 1 ? t('claims.useAllRead') : t('claims.useRead', { value: offered[0] })}
            isLoading={correction.isPending}
            onPress={() => correction.run({ params: { id }, body: offer })}
          />
        )}
        <Row wrap>
          {correctionsLeft > 0 && (
            <Button
              variant={invitesCorrection(receipt) && !offer ? 'primary' : 'secondary'}
              label={t('claims.putRight.correct')}
              onPress={opener('correct')}
              {...other}
            />
          )}
          <Button variant="secondary" label={t('claims.putRight.withdraw')} onPress={opener('withdraw')} {...other} />
        </Row>
      </TapGuard>
      {correctionsLeft === 0 && (
        <Text variant="small" color="textSecondary">
          {t('claims.putRight.noneLeft')}
        </Text>
      )}
      {open === 'correct' && <CorrectSheet receipt={receipt} onClose={opener(null)} />}
      {open === 'withdraw' && <WithdrawDialog receipt={receipt} onClose={opener(null)} />}
    </>
  );
}

/** Why a claim is in review, and what its member can do about it. */
export function PutRight({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const { isSuspended } = useSession();
  const { reasons, offered } = useReasons(receipt);
  if (receipt.status !== 'in_review' || (isSuspended && reasons.length === 0)) return null;
  return (
    <Card>
      <Stack gap="sm">
        <Text variant="strong">{t(reasons.length > 0 ? 'claims.putRight.why' : 'claims.putRight.mistake')}</Text>
        {reasons.map(({ doubt, text }) => (
          <Note key={doubt} icon="info-outline" color="text">
            {text}
          </Note>
        ))}
        {!isSuspended && <Actions key={receipt.version} receipt={receipt} offered={offered} />}
      </Stack>
    </Card>
  );
}

const GROWS = { flexGrow: 1, minWidth: 120 };
