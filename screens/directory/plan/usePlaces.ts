import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../../components/Chip';
import { CATEGORY_ICONS } from '../../../components/Icon';
import type { Tenant } from '../../../domain/malls/tenant';
import type { MapNode } from '../../../domain/plan/floorPlan';

/** A node as a visitor knows it. */
export interface Place {
  node: MapNode;
  name: string;
  tenant?: Tenant;
}

const ICONS = { entrance: 'login', unit: 'meeting-room', walkway: 'place', lift: 'elevator', escalator: 'escalator' } as const;
/** Entrances, then landmarks, then tenants, then the other units. */
const rank = ({ node, tenant }: Place) => (tenant ? 2 : node.kind === 'entrance' ? 0 : node.kind === 'unit' ? 3 : 1);

/** Every node by its id, and the named ones as a picker's options. */
export function usePlaces(nodes: MapNode[], tenants: Tenant[]) {
  const { t } = useTranslation();
  return useMemo(() => {
    const tenantAt = new Map(tenants.map(tenant => [tenant.mapNodeId, tenant]));
    const unnamed = ({ kind }: MapNode) => t(`directory.plan.${kind === 'lift' || kind === 'escalator' ? kind : 'spot'}`);
    const places = nodes.map((node): Place => {
      const tenant = tenantAt.get(node.id);
      return { node, tenant, name: tenant?.name ?? node.label ?? unnamed(node) };
    });
    const options = places
      .filter(({ node, tenant }) => tenant ?? node.label)
      .sort((a, b) => rank(a) - rank(b) || Number(a.name > b.name) - Number(a.name < b.name))
      .map(({ node: { id, kind, floor }, name, tenant }): Option<string> => ({
        value: id,
        label: name,
        detail: tenant ? t('directory.location', { floor, unit: tenant.unit }) : t('common.floor', { floor }),
        icon: tenant ? CATEGORY_ICONS[tenant.category] : ICONS[kind],
      }));
    return { places: new Map(places.map(place => [place.node.id, place])), options };
  }, [nodes, tenants, t]);
}
