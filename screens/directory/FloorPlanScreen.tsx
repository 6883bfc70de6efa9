import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { useFloorPlan } from '../../hooks/directory/useFloorPlan';
import { useMall } from '../../hooks/malls/useMall';
import type { ScreenProps } from '../../navigation/types';
import { Wayfinder } from './plan/Wayfinder';

export function FloorPlanScreen({ navigation, route }: ScreenProps<'FloorPlan'>) {
  const { t } = useTranslation();
  const { mall: chosenMall, malls } = useMall();
  const mall = malls.find(({ id }) => id === route.params?.mallId) ?? chosenMall;
  const plan = useFloorPlan(mall);

  if (plan.data?.floors.length) {
    return (
      <Wayfinder
        key={mall.id}
        mall={mall}
        plan={plan.data}
        request={route.params}
        onChooseGoal={({ node, tenant }) => navigation.setParams({ nodeId: node.id, tenantId: tenant?.id })}
        onOpenTenant={({ id }) => navigation.push('TenantDetail', { id })}
      />
    );
  }
  const action = { label: t('nav.directory'), onPress: () => navigation.popTo('Directory') };
  return (
    <Screen resource={plan}>
      <ResourceView resource={plan}>
        {() => (
          <EmptyState icon="map" title={t('directory.plan.empty.title')} message={t('directory.plan.empty.message')} action={action} />
        )}
      </ResourceView>
    </Screen>
  );
}
