import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Banner } from '../../../components/Banner';
import { ChipRow } from '../../../components/Chip';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { makeStyles } from '../../../contexts/ThemeContext';
import type { Mall } from '../../../domain/malls/mall';
import type { Tenant } from '../../../domain/malls/tenant';
import type { FloorPlan } from '../../../domain/plan/floorPlan';
import { createRouter } from '../../../domain/plan/route';
import { useTenants } from '../../../hooks/directory/useTenants';
import { TenantCard } from '../TenantCard';
import { useFloorOptions } from '../useFloorOptions';
import { FloorMap } from './FloorMap';
import { PlacePicker } from './PlacePicker';
import { RouteSteps } from './RouteSteps';
import { describeLegs } from './steps';
import { type Place, placeIdOf, usePlaces } from './usePlaces';

/** The most of the screen's height that the panel may take from the plan. */
const PANEL_SHARE = 0.36;

interface WayfinderProps {
  mall: Mall;
  plan: FloorPlan;
  /** A new object each time a place is asked for, even the same place. */
  request: { nodeId?: string; tenantId?: string } | undefined;
  onChooseGoal: (place: Place) => void;
  onOpenTenant: (tenant: Tenant) => void;
}

export function Wayfinder({ mall, plan, request, onChooseGoal, onOpenTenant }: WayfinderProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * PANEL_SHARE;
  const tenants = useTenants(mall.id);
  const { places, drawn, destinations } = usePlaces(plan.nodes, tenants.items);
  const floorNames = useMemo(() => plan.floors.map(({ name }) => name), [plan]);
  const floorOptions = useFloorOptions(floorNames);
  const [startId, setStartId] = useState('');
  const goalId = request?.tenantId ? placeIdOf({ id: request.tenantId }) : request?.nodeId;
  const [start, goal] = [places.get(startId), places.get(goalId ?? '')];
  const [shared, setShared] = useState<Place | null>(null);
  const router = useMemo(() => createRouter(plan), [plan]);
  const steps = useMemo(
    () => start && goal && describeLegs(router(start.node.id, goal.node.id) ?? [], floorNames),
    [router, start, goal, floorNames]
  );

  // A floor that was switched to holds until another place is asked for.
  const [switched, setSwitched] = useState<{ floor: string; request: typeof request } | null>(null);
  const switchTo = (floor: string) => setSwitched({ floor, request });
  const entrance = plan.nodes.find(({ kind }) => kind === 'entrance');
  const wanted = switched && switched.request === request ? switched.floor : (goal?.node ?? entrance)?.floor;
  const floor = plan.floors.find(({ name }) => name === wanted) ?? plan.floors[0];
  if (!floor) return null;

  function chooseStart(id: string) {
    setStartId(id);
    switchTo(places.get(id)?.node.floor ?? '');
  }

  function chooseGoal(id: string) {
    const place = places.get(id);
    if (place) onChooseGoal(place);
  }

  function tap(place: Place) {
    const [tenant, ...others] = place.tenants;
    if (!tenant) onChooseGoal(place);
    else if (others.length === 0) onOpenTenant(tenant);
    else setShared(place);
  }

  function openShared(tenant: Tenant) {
    setShared(null);
    onOpenTenant(tenant);
  }

  return (
    <Screen
      isFixed
      header={<ChipRow label={t('directory.floor')} options={floorOptions} value={floor.name} onChange={switchTo} />}
      footer={
        <ScrollView style={[styles.panel, { maxHeight }]}>
          {goalId && !goal && !tenants.isLoading ? <Banner tone="neutral" message={t('directory.notOnPlan')} /> : null}
          <PlacePicker purpose="near" options={destinations} place={start} onChange={chooseStart} />
          <PlacePicker purpose="goingTo" options={destinations} place={goal} onChange={chooseGoal} />
          {steps && goal && <RouteSteps steps={steps} goal={goal} floor={floor.name} onShowFloor={switchTo} />}
        </ScrollView>
      }
    >
      <FloorMap {...{ mall, floor, start, goal }} places={drawn} steps={steps ?? []} onTap={tap} />
      {shared && (
        <Sheet isOpen title={shared.node.label ?? shared.name} onClose={() => setShared(null)}>
          {shared.tenants.map(tenant => (
            <TenantCard key={tenant.id} tenant={tenant} onPress={() => openShared(tenant)} />
          ))}
        </Sheet>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ panel: { marginHorizontal: -spacing.md, marginVertical: -spacing.sm } }));
