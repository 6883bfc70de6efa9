import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { DESTINATIONS, type Destination } from './destinations';

export function MenuGroup({ title, destinations }: { title: string; destinations: Destination[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack gap="sm">
      <Text variant="label" color="textSecondary" role="heading">
        {title}
      </Text>
      <Card isFlush>
        {destinations.map((name, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <ListRow
              icon={DESTINATIONS[name].icon}
              title={t(`nav.${DESTINATIONS[name].title}`)}
              onPress={() => navigation.navigate(name)}
            />
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}
