import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { makeStyles } from '../../../contexts/ThemeContext';
import type { Step } from './steps';
import { KIND_ICONS, type Place } from './usePlaces';

interface RouteStepsProps {
  steps: Step[];
  goal: Place;
  /** The floor that is shown. */
  floor: string;
  onShowFloor: (floor: string) => void;
}

export function RouteSteps({ steps, goal, floor, onShowFloor }: RouteStepsProps) {
  const styles = useStyles();
  const { t } = useTranslation();

  function list() {
    if (steps.length === 0) return <Banner tone="warning" message={t('directory.plan.noRoute')} />;
    if (steps[0]?.nodes[0] === goal.node) return <Banner tone="success" message={t('directory.plan.alreadyThere')} />;
    return steps.map(({ ride, floor: stepFloor }, index) => (
      <Touchable key={index} onPress={() => onShowFloor(stepFloor)} style={[styles.step, stepFloor === floor && styles.shown]}>
        <Icon name={ride ? KIND_ICONS[ride.by] : 'directions-walk'} color="info" />
        <Text variant="small" style={styles.text}>
          {ride
            ? t(`directory.plan.${ride.direction}_${ride.by}`, { floor: ride.toFloor })
            : t('directory.plan.arrive', { place: goal.name })}
        </Text>
      </Touchable>
    ));
  }

  return (
    <Stack gap="none" style={styles.list}>
      {list()}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  list: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  step: { flexDirection: 'row', alignItems: 'center', gap: 20, paddingHorizontal: spacing.sm, borderRadius: radius.control },
  shown: { backgroundColor: colors.infoSoft },
  text: { flex: 1 },
}));
