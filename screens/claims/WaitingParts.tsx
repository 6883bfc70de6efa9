import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import { lastDayToClaim } from '../../domain/claims/claim';
import { dateIn } from '../../domain/common/time';
import type { WaitingClaim } from '../../hooks/claims/useClaimQueue';
import { useNow } from '../../hooks/device/useNow';
import { useMall } from '../../hooks/malls/useMall';
import { useLimits } from '../../hooks/programme/useProgramme';

export function UploadProgress({ progress }: { progress: number }) {
  const { t } = useTranslation();
  return <ProgressBar value={progress} label={t('claims.result.uploading')} />;
}

export function LastDay({ claim: { body }, align }: { claim: WaitingClaim; align?: 'center' }) {
  const { t } = useTranslation();
  const limits = useLimits();
  const format = useFormat();
  const today = dateIn(useNow(), useMall().zoneOf(body.mallId));
  const lastDay = lastDayToClaim(body.purchaseDate, limits);
  const when = today < lastDay ? 'lastDay' : today === lastDay ? 'lastDayToday' : 'lastDayPassed';
  return (
    <Text variant="label" color={today < lastDay ? 'text' : 'error'} align={align}>
      {t(`claims.waiting.${when}`, { date: format.date(lastDay) })}
    </Text>
  );
}

/** Why the claim is still here, worded to reassure. */
export function useSetbackText({ setback }: WaitingClaim): string {
  const { t } = useTranslation();
  return t(`claims.waiting.because.${setback?.cause ?? 'no_answer'}`);
}
