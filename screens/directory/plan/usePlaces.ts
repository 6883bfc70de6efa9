import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../../components/Chip';
import { CATEGORY_ICONS, type IconName } from '../../../components/Icon';
import type { Tenant } from '../../../domain/malls/tenant';
import { changesFloor, isFacility, type MapNode } from '../../../domain/plan/floorPlan';
import { createLocator } from '../../../domain/plan/locator';

/** Somewhere a visitor can go: a node of the plan, or a tenant. */
export interface Place {
  id: string;
  name: string;
  /** Where a route ends. */
  node: MapNode;
  /** All that it covers, since a shop may have several units. */
  nodes: MapNode[];
  /** Whoever is there. */
  tenants: Tenant[];
  /** Set when the place is this tenant. */
  tenant?: Tenant;
}

export const KIND_ICONS: Record<MapNode['kind'], IconName> = {
  entrance: 'login',
  unit: 'meeting-room',
  walkway: 'place',
  lift: 'elevator',
  escalator: 'escalator',
  stairs: 'stairs',
  toilet: 'wc',
  prayer_room: 'mosque',
  atm: 'atm',
};

/** No node's id has a colon. */
export const placeIdOf = (tenant: Pick<Tenant, 'id'>) => `tenant:${tenant.id}`;

/** Entrances, landmarks, facilities, tenants, empty units, and then the ways between floors. */
function rank({ node, tenants, tenant }: Place): number {
  if (tenant) return 3;
  if (node.kind === 'unit') return tenants.length > 0 ? 3 : 4;
  return node.kind === 'entrance' ? 0 : isFacility(node) ? 2 : changesFloor(node) ? 5 : 1;
}

/**
 * `places` has every node and every tenant on the plan by its id, and `drawn` the nodes that show. A visitor's picker offers
 * the `destinations`, and one that needs a node the `options`.
 */
export function usePlaces(nodes: MapNode[], tenants: Tenant[]) {
  const { t } = useTranslation();
  return useMemo(() => {
    const locate = createLocator(nodes);
    const tenantsAt = new Map<MapNode, Tenant[]>();
    const shops = tenants.flatMap((tenant): Place[] => {
      const { nodes: own, mapNodeId } = locate(tenant);
      for (const node of own) tenantsAt.set(node, [...(tenantsAt.get(node) ?? []), tenant]);
      const node = own.find(({ id }) => id === mapNodeId);
      return node ? [{ id: placeIdOf(tenant), name: tenant.name, node, nodes: own, tenants: [tenant], tenant }] : [];
    });

    const kindOf = ({ kind }: MapNode) =>
      kind === 'unit' || kind === 'walkway' || kind === 'entrance' ? undefined : t(`directory.plan.kinds.${kind}`);
    const spots = nodes.map((node): Place => {
      const there = tenantsAt.get(node) ?? [];
      const isLet = there.length > 0 && (node.kind === 'unit' || (node.kind === 'walkway' && !node.label));
      const name = isLet ? there.map(tenant => tenant.name).join(' / ') : (node.label ?? kindOf(node) ?? t('directory.plan.spot'));
      return { id: node.id, name, node, nodes: [node], tenants: there };
    });
    const drawn = spots.filter(({ node, tenants: there }) => node.kind !== 'walkway' || node.label || there.length > 0);

    function detailOf({ node, tenant, tenants: there }: Place): string {
      const { floor, label } = node;
      const unit = tenant?.unit ?? (node.kind === 'unit' ? there.length > 0 && label : label && kindOf(node));
      return unit ? t('directory.location', { floor, unit }) : t('common.floor', { floor });
    }
    // Lifts and escalators are many and alike, so only those with a name are offered.
    const optionsOf = (places: Place[]) =>
      places
        .filter(({ node, tenant }) => tenant ?? node.label ?? (isFacility(node) || node.kind === 'stairs'))
        .sort((a, b) => rank(a) - rank(b) || Number(a.name > b.name) - Number(a.name < b.name))
        .map((place): Option<string> => ({
          value: place.id,
          label: place.name,
          detail: detailOf(place),
          icon: place.tenant ? CATEGORY_ICONS[place.tenant.category] : KIND_ICONS[place.node.kind],
        }));
    const isShop = ({ node, tenants: there }: Place) => node.kind === 'unit' && there.length > 0;
    return {
      places: new Map([...spots, ...shops].map(place => [place.id, place])),
      drawn,
      destinations: optionsOf([...drawn.filter(place => !isShop(place)), ...shops]),
      options: optionsOf(drawn),
    };
  }, [nodes, tenants, t]);
}
