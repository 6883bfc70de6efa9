import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { Receipt } from '../../../domain/claims/receipt';
import { invitesNewClaim } from '../../../domain/claims/slip';
import { useSubmission } from '../../../hooks/claims/useClaimDraft';
import { useLastDay } from './useLastDay';

/** The way on from a claim that ended over a slip, while its receipt can still be claimed. */
export function ScanAgain({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dismiss } = useSubmission();
  if (!useLastDay(receipt) || receipt.reversedAt || !invitesNewClaim(receipt.rejectCode)) return null;

  function scan() {
    dismiss();
    navigation.navigate('Tabs', { screen: 'Scan' }, { pop: true });
  }

  return <Button icon="document-scanner" label={t('claims.putRight.scanAgain')} onPress={scan} />;
}
