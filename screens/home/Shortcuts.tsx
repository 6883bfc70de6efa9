import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { makeStyles } from '../../contexts/ThemeContext';
import { useScreenSize } from '../../contexts/useScreenSize';
import { useMall } from '../../hooks/malls/useMall';
import { DESTINATIONS } from '../menu/destinations';

export function Shortcuts() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCramped, isTextHuge } = useScreenSize();
  const shortcuts = ['Rewards', 'Vouchers', 'Directory', useMall().mall.hasPlan ? 'FloorPlan' : 'MallInfo', 'Events'] as const;
  return (
    <Card isFlush style={styles.card}>
      {shortcuts.map(name => (
        <Touchable
          key={name}
          onPress={() => navigation.navigate(name)}
          style={[styles.shortcut, isCramped && styles.roomy, isTextHuge && styles.half]}
        >
          <IconTile name={DESTINATIONS[name].icon} size={44} />
          <Text variant="tag" align="center" maxFontSizeMultiplier={1.6}>
            {t(`nav.${DESTINATIONS[name].title}`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', padding: spacing.xs },
  shortcut: { width: '20%', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  roomy: { width: '33%' },
  half: { width: '50%' },
}));
