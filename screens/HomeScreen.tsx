import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { Screen } from '../components/Screen';
import { Row } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { makeStyles } from '../contexts/ThemeContext';
import { useSession } from '../hooks/account/useSession';
import { useRefreshAll } from '../hooks/data/useRefreshAll';
import { useMall } from '../hooks/malls/useMall';
import { GuestCard } from './account/GuestCard';
import { SuspensionNotice } from './account/SuspensionNotice';
import { ClaimsSection } from './home/ClaimsSection';
import { EventsSection } from './home/EventsSection';
import { InboxButton } from './home/InboxButton';
import { PointsSection } from './home/PointsSection';
import { PromosSection } from './home/PromosSection';
import { Shortcuts } from './home/Shortcuts';
import { SpendAndGetSection } from './home/SpendAndGetSection';

export function HomeScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mall } = useMall();
  const { member, isSignedIn } = useSession();
  const everything = useRefreshAll();
  const caption = member?.name ? t('account.home.greeting', { name: member.name }) : t('account.malls.current');
  return (
    <Screen hasTopInset resource={everything}>
      <Row>
        <Touchable
          aria-label={t('account.malls.change', { caption, name: mall.name })}
          onPress={() => navigation.navigate('MallPicker')}
          style={styles.switcher}
        >
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {caption}
          </Text>
          <Row gap="xs">
            <Text variant="title" style={styles.name}>
              {mall.name}
            </Text>
            <Icon name="expand-more" color="info" />
          </Row>
        </Touchable>
        {isSignedIn && <InboxButton />}
      </Row>
      <SuspensionNotice />
      {isSignedIn ? <PointsSection /> : <GuestCard />}
      <ClaimsSection />
      <Button
        size="large"
        icon="document-scanner"
        label={t('account.home.scan')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Scan' })}
      />
      <Shortcuts />
      <SpendAndGetSection />
      <PromosSection />
      <EventsSection />
    </Screen>
  );
}

const useStyles = makeStyles(() => ({ switcher: { flex: 1 }, name: { flexShrink: 1 } }));
