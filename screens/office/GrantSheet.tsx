import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EditorSheet } from '../../components/form/EditorSheet';
import { SelectField } from '../../components/form/Select';
import { TextField } from '../../components/form/TextField';
import { useStaleGuard } from '../../components/form/useStaleGuard';
import { useZodForm } from '../../components/form/useZodForm';
import { contactOf } from '../../domain/api/auth';
import { text } from '../../domain/api/schemas';
import { roleChoiceSchema, type TeamMember } from '../../domain/members/grant';
import { nameOf } from '../../domain/members/member';
import { STAFF_ROLES } from '../../domain/members/permissions';
import { useTenants } from '../../hooks/directory/useTenants';
import { useStaffMalls } from '../../hooks/malls/useMall';
import { useWorkMall } from '../../hooks/malls/useWorkMall';
import { useTeamChange } from '../../hooks/office/useTeam';

const formSchema = roleChoiceSchema
  .extend({ address: text(254), mallId: z.string() })
  .refine(({ role, tenantId }) => role !== 'cashier' || tenantId, { path: ['tenantId'], message: 'required' });

const valuesOf = (grant: TeamMember) => ({ ...grant, address: grant.email ?? grant.phone ?? '' });

/** Hires someone, or changes or revokes a grant. */
export function GrantSheet({ grant, onClose }: { grant?: TeamMember; onClose: () => void }) {
  const { t } = useTranslation();
  const malls = useStaffMalls();
  const [hire, change, revoke] = [useTeamChange('grant'), useTeamChange('change'), useTeamChange('revoke')];
  const blank = { address: '', mallId: useWorkMall().id, role: 'cashier', tenantId: null } as const;
  const form = useZodForm(formSchema, grant ? valuesOf(grant) : blank);
  const { guard } = useStaleGuard(form, grant, valuesOf);
  const [chosenMallId, chosenRole] = useWatch({ control: form.control, name: ['mallId', 'role'] });
  const tenants = useTenants().items.filter(tenant => tenant.mallId === chosenMallId);
  const roles = STAFF_ROLES.map(role => ({ value: role, label: t(`common.staffRole.${role}`), detail: t(`office.team.may.${role}`) }));

  function save({ address, mallId, ...choice }: z.output<typeof formSchema>) {
    if (grant) return guard(was => change.run({ params: { id: grant.id }, body: { ...choice, was } }));
    return hire.run({ body: { ...contactOf(address), ...choice, mallId, onlyIfNew: true } });
  }

  const removal = grant && {
    message: t('office.team.revokeMessage'),
    words: { label: t('office.team.revoke'), question: t('office.team.revokeQuestion'), done: t('office.team.revoked') },
    run: () => revoke.run({ params: { id: grant.id } }),
  };
  return (
    <EditorSheet title={grant ? nameOf(grant) : t('office.team.add')} form={form} onSave={save} archive={removal} onClose={onClose}>
      {!grant && (
        <TextField
          control={form.control}
          name="address"
          label={t('office.address')}
          hint={t('office.team.addressHint')}
          autoCapitalize="none"
          keyboardType="email-address"
        />
      )}
      {!grant && malls.length > 1 && (
        <SelectField
          control={form.control}
          name="mallId"
          label={t('review.filter.mall')}
          options={malls.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <SelectField
        control={form.control}
        name="role"
        label={t('office.team.role')}
        hint={t(`office.team.may.${chosenRole}`)}
        options={roles}
      />
      {chosenRole === 'cashier' && (
        <SelectField
          control={form.control}
          name="tenantId"
          label={t('nav.tenant')}
          options={tenants.map(({ id, name, unit }) => ({ value: id, label: name, detail: unit }))}
        />
      )}
    </EditorSheet>
  );
}
