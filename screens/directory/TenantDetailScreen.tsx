import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { useScreenSize } from '../../contexts/useScreenSize';
import type { Mall } from '../../domain/malls/mall';
import { isEarning, type Tenant } from '../../domain/malls/tenant';
import { createLocator } from '../../domain/plan/locator';
import { useNow } from '../../hooks/device/useNow';
import { useFloorPlan } from '../../hooks/directory/useFloorPlan';
import { useTenant } from '../../hooks/directory/useTenants';
import { useMall } from '../../hooks/malls/useMall';
import type { ScreenProps } from '../../navigation/types';
import { OpenBadge } from './OpenBadge';
import { TenantLogo } from './TenantLogo';
import { WeekHours } from './WeekHours';

function TenantFacts({ tenant }: { tenant: Tenant }) {
  const { t } = useTranslation();
  const { malls, zoneOf } = useMall();
  const { isCramped } = useScreenSize();
  const { name, category, description, floor, unit, mallId } = tenant;
  const schedule = { hours: tenant.hours, zone: zoneOf(mallId), now: useNow() };
  const Heading = isCramped ? Stack : Row;
  return (
    <>
      <Card>
        <Stack>
          <Heading gap="md">
            <TenantLogo tenant={tenant} size="large" />
            <Stack grow={!isCramped} gap="xs">
              <Text variant="title" role="heading">
                {name}
              </Text>
              <Text variant="small" color="textSecondary">
                {t(`common.category.${category}`)}
              </Text>
              <OpenBadge {...schedule} />
              {!isEarning(tenant) && <StatusBadge label={t('directory.noPoints')} />}
            </Stack>
          </Heading>
          {description ? <Text>{description}</Text> : null}
          <Divider />
          <Row>
            <Icon name="place" />
            <Stack grow gap="none">
              <Text variant="label">{t('directory.location', { floor, unit })}</Text>
              <Text variant="small" color="textSecondary">
                {malls.find(mall => mall.id === mallId)?.name}
              </Text>
            </Stack>
          </Row>
        </Stack>
      </Card>
      <WeekHours {...schedule} />
    </>
  );
}

function ShowOnMap({ tenant, mall }: { tenant: Tenant; mall: Mall }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nodes = useFloorPlan(mall).data?.nodes;
  const { mapNodeId } = useMemo(() => (nodes ? createLocator(nodes)(tenant) : tenant), [nodes, tenant]);
  // Going back to a plan that is already open keeps its "I am near".
  const show = () => navigation.navigate('FloorPlan', { tenantId: tenant.id, mallId: mall.id }, { pop: true });
  return mapNodeId ? (
    <Button icon="map" label={t('directory.showOnMap')} onPress={show} />
  ) : (
    <Text variant="small" color="textSecondary" align="center">
      {t('directory.notOnPlan')}
    </Text>
  );
}

export function TenantDetailScreen({ navigation, route }: ScreenProps<'TenantDetail'>) {
  const { t } = useTranslation();
  const { resource, tenant } = useTenant(route.params.id);
  const { mall: chosenMall, malls } = useMall();
  const mall = malls.find(({ id }) => id === tenant?.mallId) ?? chosenMall;
  const toDirectory = { label: t('nav.directory'), onPress: () => navigation.popTo('Directory') };
  return (
    <Screen resource={resource} footer={tenant && mall.hasPlan && <ShowOnMap tenant={tenant} mall={mall} />}>
      <ResourceView resource={resource}>
        {() =>
          tenant ? (
            <TenantFacts tenant={tenant} />
          ) : (
            <EmptyState icon="storefront" title={t('directory.gone.title')} message={t('directory.gone.message')} action={toDirectory} />
          )
        }
      </ResourceView>
    </Screen>
  );
}
