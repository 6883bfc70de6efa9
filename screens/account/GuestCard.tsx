import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useScreenSize } from '../../contexts/useScreenSize';
import { formatRupiah } from '../../domain/common/money';
import { useSession } from '../../hooks/account/useSession';
import { useLimits } from '../../hooks/programme/useProgramme';

export function GuestCard() {
  const { t } = useTranslation();
  const { rupiahPerPoint } = useLimits();
  const { signIn, isSigningIn, isExpired } = useSession();
  const { isCramped } = useScreenSize();
  return (
    <Card>
      <Stack>
        <Row gap="md" align="flex-start">
          <Stack grow gap="xs">
            <Text variant="title" role="heading">
              {t('account.home.guestTitle')}
            </Text>
            <Text variant="small" color="textSecondary">
              {isExpired ? t('account.signIn.expired') : t('account.home.guestMessage', { amount: formatRupiah(rupiahPerPoint) })}
            </Text>
          </Stack>
          {!isCramped && <IconTile name="stars" tone="warning" size={56} />}
        </Row>
        <Button variant="secondary" label={t('account.signIn.action')} isLoading={isSigningIn} onPress={signIn} />
      </Stack>
    </Card>
  );
}
