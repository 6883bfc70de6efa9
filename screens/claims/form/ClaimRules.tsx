import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { CLAIM_WINDOW_DAYS, MIN_TOTAL_IDR } from '../../../domain/claims/claim';
import { formatRupiah } from '../../../domain/common/money';

export const CLAIM_LIMITS = { minimum: formatRupiah(MIN_TOTAL_IDR), days: CLAIM_WINDOW_DAYS };

/** Where the claim is made, and the rules that it must meet. */
export function ClaimRules({ mallName, claimsLeft }: { mallName: string; claimsLeft: number | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack gap="none">
      <Text variant="small" color="textSecondary">
        {t('claims.form.rules', CLAIM_LIMITS)}
        {claimsLeft ? ` ${t('claims.form.claimsLeft', { count: claimsLeft })}` : ''}
      </Text>
      <Row wrap gap="none">
        <Text variant="small" color="textSecondary">
          {t('claims.form.atMall', { mall: mallName })}
        </Text>
        <Button variant="text" size="small" label={t('claims.form.changeMall')} onPress={() => navigation.navigate('MallPicker')} />
      </Row>
    </Stack>
  );
}
