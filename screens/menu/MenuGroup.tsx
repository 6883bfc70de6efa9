import { CommonActions, useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSession } from '../../hooks/account/useSession';
import { type Destination, DESTINATIONS } from './destinations';
import { PERMISSION_FOR } from './staffScreens';

export function MenuGroup({ title, destinations }: { title: string; destinations: Destination[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { may } = useSession();
  const offered = destinations.filter(name => !PERMISSION_FOR[name] || may(PERMISSION_FOR[name]));
  if (offered.length === 0) return null;
  return (
    <Stack gap="sm">
      <Text variant="label" color="textSecondary" role="heading">
        {title}
      </Text>
      <Card isFlush>
        {offered.map((name, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <ListRow
              icon={DESTINATIONS[name].icon}
              title={t(`nav.${DESTINATIONS[name].title}`)}
              onPress={() => navigation.dispatch(CommonActions.navigate(name))}
            />
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}
