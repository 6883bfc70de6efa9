import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatRupiah } from '../../../domain/common/money';
import type { ClaimTerms } from '../../../domain/programme/limits';
import { useLimits } from '../../../hooks/programme/useProgramme';

export const ruleFigures = (terms: ClaimTerms) => ({ minimum: formatRupiah(terms.minTotalIdr), days: terms.claimWindowDays });

/** Where the claim is made, and the rules that it must meet. */
export function ClaimRules({ mallName, claimsLeft }: { mallName: string; claimsLeft: number | null }) {
  const { t } = useTranslation();
  const limits = useLimits();
  const navigation = useNavigation();
  return (
    <Stack gap="none">
      <Text variant="small" color="textSecondary">
        {t('claims.form.rules', ruleFigures(limits))}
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
