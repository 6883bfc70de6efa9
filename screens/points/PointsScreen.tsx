import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { makeStyles } from '../../contexts/ThemeContext';
import { useScreenSize } from '../../contexts/useScreenSize';
import { formatRupiah } from '../../domain/common/money';
import type { HistoryFilter } from '../../domain/points/history';
import { useHistory } from '../../hooks/points/usePoints';
import { useLimits } from '../../hooks/programme/useProgramme';
import { SuspensionNotice } from '../account/SuspensionNotice';
import { WaitingClaims } from '../claims/WaitingClaims';
import { HistoryList } from './HistoryList';
import { MyPointsCard } from './MyPointsCard';
import { useOpenEntry } from './useOpenEntry';

const LINKS = [
  { name: 'redeem', icon: 'redeem', route: 'Rewards' },
  { name: 'expiry', icon: 'event', route: 'PointsExpiry' },
  { name: 'insights', icon: 'bar-chart', route: 'Dashboard' },
  { name: 'how', icon: 'help-outline', route: 'HowPointsWork' },
] as const;

function Links() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCramped } = useScreenSize();
  return (
    <Card isFlush style={styles.links}>
      {LINKS.map(({ name, icon, route }) => (
        <Touchable key={name} onPress={() => navigation.navigate(route)} style={[styles.link, isCramped && styles.wideLink]}>
          <Icon name={icon} color="info" />
          <Text variant="tag" align="center">
            {t(`points.links.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

export function PointsScreen() {
  const { t } = useTranslation();
  const { rupiahPerPoint } = useLimits();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<HistoryFilter>({});
  const history = useHistory(filter);
  const { open, sheet } = useOpenEntry();
  return (
    <>
      <HistoryList
        history={history}
        filter={filter}
        onFilter={setFilter}
        onOpen={open}
        intro={
          <>
            <SuspensionNotice />
            <MyPointsCard />
            <Links />
          </>
        }
        pinned={<WaitingClaims />}
        empty={{
          icon: 'receipt-long',
          title: t('points.history.emptyTitle'),
          message: t('points.history.emptyMessage', { amount: formatRupiah(rupiahPerPoint) }),
          action: { label: t('account.home.scan'), onPress: () => navigation.navigate('Tabs', { screen: 'Scan' }) },
        }}
      />
      {sheet}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  links: { flexDirection: 'row', flexWrap: 'wrap' },
  link: { width: '25%', alignItems: 'center', gap: spacing.xs, paddingVertical: 12, paddingHorizontal: 2 },
  wideLink: { width: '50%' },
}));
