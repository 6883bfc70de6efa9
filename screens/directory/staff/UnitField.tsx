import { useMemo, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FieldNote } from '../../../components/form/Field';
import { Input } from '../../../components/form/Input';
import { OptionsSheet } from '../../../components/form/Select';
import { useField } from '../../../components/form/useField';
import { Stack } from '../../../components/Stack';
import type { Mall } from '../../../domain/malls/mall';
import type { StaffTenant } from '../../../domain/malls/tenant';
import type { MapNode } from '../../../domain/plan/floorPlan';
import { createPlacer } from '../../../domain/plan/placement';
import { useFloorPlan } from '../../../hooks/directory/useFloorPlan';
import { useStaffTenants } from '../../../hooks/directory/useTenants';
import { KIND_ICONS } from '../plan/usePlaces';
import type { TenantFormInput, TenantFormOutput } from './tenantFormValues';

interface UnitFieldProps {
  control: Control<TenantFormInput, unknown, TenantFormOutput>;
  mall: Mall;
  /** As it is stored. */
  tenant: StaffTenant | undefined;
  /** A new tenant's save got no answer, so the one in its unit may be itself. */
  mayBeSaved: boolean;
}

const labelsOf = (nodes: MapNode[]) => nodes.flatMap(({ label }) => label ?? []).join(', ');

/** A unit is typed, or chosen among the free ones. Its note says what the plan makes of it, and who is already there. */
export function UnitField({ control, mall, tenant, mayBeSaved }: UnitFieldProps) {
  const { t } = useTranslation();
  const { field, labelling } = useField({ control, name: 'unit', label: t('directory.editor.unit') });
  const [floor = '', unit, isArchived] = useWatch({ control, name: ['floor', 'unit', 'isArchived'] });
  const [isChoosing, setIsChoosing] = useState(false);
  const plan = useFloorPlan(mall).data?.nodes;
  const tenants = useStaffTenants(mall.id).items;
  const ownId = tenant?.id;
  const { place, offered } = useMemo(() => {
    const others = tenants.filter(other => !other.isArchived && other.id !== ownId);
    const placer = createPlacer(plan ?? [], others);
    const named = (plan ?? []).filter(node => node.floor === floor && node.label);
    const free = named.filter(node => node.kind === 'unit' && placer({ floor, unit: '', mapNodeId: node.id }).taken.length === 0);
    free.sort((a, b) => labelsOf([a]).localeCompare(labelsOf([b]), 'en', { numeric: true }));
    return { place: placer, offered: [...free, ...named.filter(({ kind }) => kind === 'walkway' || kind === 'entrance')] };
  }, [plan, tenants, ownId, floor]);

  const hasStayed = tenant?.floor === floor && tenant.unit === unit;
  const site = hasStayed ? tenant : { floor, unit };
  const { nodes, unknown, taken: clashes } = place(site);
  const [shared] = isArchived || mayBeSaved ? [] : clashes;
  const [taken] = shared ? place(site, tenant?.isArchived ? undefined : tenant).taken : [];

  function hint() {
    if (shared) return t('directory.editor.unitShared', { unit: shared.unit, tenant: shared.occupant.name });
    if (unknown.length > 0) return t('directory.editor.unitOffPlan', { names: unknown.join(', ') });
    return labelsOf(nodes) ? t('directory.editor.unitOnPlan', { places: labelsOf(nodes) }) : t('directory.editor.unitHint');
  }

  // What was typed and cannot be had gives way to the choice.
  const chosen = nodes.filter(node => offered.includes(node));
  function toggle(id: string) {
    const isChosen = (node: MapNode) => (node.id === id) !== chosen.includes(node);
    field.onChange(labelsOf(offered.filter(isChosen)));
  }

  function finishChoosing() {
    if (chosen.length > 0 && (taken || unknown.length > 0)) field.onChange(labelsOf(chosen));
    setIsChoosing(false);
  }

  const hasFreeUnit = offered.some(({ kind }) => kind === 'unit');
  const chooseLabel = t(hasFreeUnit ? 'directory.editor.chooseUnit' : 'directory.editor.chooseLandmark');
  const hasPlan = plan?.some(node => node.floor === floor);
  return (
    <Stack gap="sm">
      <Input
        {...labelling}
        ref={field.ref}
        hint={hint()}
        error={labelling.error ?? (taken && t('directory.editor.unitTaken', { unit: taken.unit, tenant: taken.occupant.name }))}
        value={unit}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {offered.length > 0 && <Button variant="secondary" icon="meeting-room" label={chooseLabel} onPress={() => setIsChoosing(true)} />}
      {hasPlan && !hasFreeUnit && <FieldNote hint={t('directory.editor.noFreeUnit')} />}
      <OptionsSheet
        isMultiple
        isOpen={isChoosing}
        title={hasFreeUnit ? t('directory.editor.freeUnits', { floor }) : chooseLabel}
        options={offered.map(node => ({
          value: node.id,
          label: labelsOf([node]),
          icon: KIND_ICONS[node.kind],
          detail: node.kind === 'unit' ? undefined : t('directory.editor.landmark'),
        }))}
        chosen={chosen.map(({ id }) => id)}
        onChoose={toggle}
        onClose={() => setIsChoosing(false)}
        footer={<Button label={t('common.done')} onPress={finishChoosing} />}
      />
    </Stack>
  );
}
