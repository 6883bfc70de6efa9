import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/device/useNow';
import { useOpenLink } from '../../hooks/device/useOpenLink';
import { useMall, useMalls } from '../../hooks/malls/useMall';
import { OpenBadge } from './OpenBadge';
import { WeekHours } from './WeekHours';

export function MallInfoScreen() {
  const { t } = useTranslation();
  const open = useOpenLink();
  const { name, city, address, phone, hours, timeZone } = useMall().mall;
  const schedule = { hours, zone: timeZone, now: useNow() };
  return (
    <Screen resource={useMalls()}>
      <Stack gap="xs">
        <Text variant="title" role="heading">
          {name}
        </Text>
        <OpenBadge {...schedule} />
      </Stack>
      <Card isFlush>
        <ListRow icon="place" title={t('directory.mall.address')} subtitle={address ?? city} />
        {phone && (
          <>
            <Divider />
            <ListRow
              icon="call"
              title={t('directory.mall.phone')}
              subtitle={phone}
              onPress={() => open(`tel:${phone.replace(/[^\d+]/g, '')}`)}
            />
          </>
        )}
      </Card>
      <WeekHours {...schedule} />
    </Screen>
  );
}
