import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { DateField } from '../../components/form/DateField';
import { EditorSheet } from '../../components/form/EditorSheet';
import { TextField } from '../../components/form/TextField';
import { useStaleGuard } from '../../components/form/useStaleGuard';
import { useZodForm } from '../../components/form/useZodForm';
import { Text } from '../../components/Text';
import { contactOf } from '../../domain/api/auth';
import { memberDetailsSchema, requestReasonSchema } from '../../domain/api/memberDesk';
import type { StaffMember } from '../../domain/api/points';
import { text } from '../../domain/api/schemas';
import { dateIn } from '../../domain/common/time';
import { useNow } from '../../hooks/device/useNow';
import { useMemberChange } from '../../hooks/points/useStaffMembers';
import { useProgramme } from '../../hooks/programme/useProgramme';

interface MemberSheetProps {
  member: StaffMember;
  onClose: () => void;
}

export function CorrectSheet({ member: { id, name, birthDate }, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const correction = useMemberChange('correct');
  const form = useZodForm(memberDetailsSchema, { name, birthDate });
  const { guard } = useStaleGuard(form, { name, birthDate }, details => details);
  const today = dateIn(useNow(), useProgramme().timeZone);
  return (
    <EditorSheet
      title={t('office.account.correct')}
      form={form}
      onSave={body => guard(was => correction.run({ params: { id }, body: { ...body, was } }))}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('account.firstProfile.name')} autoCapitalize="words" />
      <DateField control={form.control} name="birthDate" label={t('account.firstProfile.birthDate')} isOptional max={today} />
    </EditorSheet>
  );
}

const moveFormSchema = requestReasonSchema.extend({ address: text(254) });

export function MoveSheet({ member: { id }, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const move = useMemberChange('move');
  const form = useZodForm(moveFormSchema, { address: '', reason: '' });
  return (
    <EditorSheet
      title={t('office.account.move')}
      form={form}
      onSave={({ address, reason }) => move.run({ params: { id }, body: { ...contactOf(address), reason } })}
      savedMessage={t('office.confirmations.waits')}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('office.account.moveNote')}</Text>
      <TextField control={form.control} name="address" label={t('office.address')} autoCapitalize="none" keyboardType="email-address" />
      <TextField control={form.control} name="reason" label={t('points.entry.reason')} hint={t('office.account.reasonHint')} multiline />
    </EditorSheet>
  );
}

export function DeletionSheet({ member, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const deletion = useMemberChange('recordDeletion');
  const form = useZodForm(requestReasonSchema, { reason: '' });
  return (
    <EditorSheet
      title={t('office.account.delete')}
      form={form}
      onSave={body => deletion.run({ params: { id: member.id }, body })}
      savedMessage={t('office.confirmations.waits')}
      onClose={onClose}
    >
      <Banner tone="warning" message={t('office.account.deleteNote', { points: t('common.points', { count: member.balance }) })} />
      <TextField control={form.control} name="reason" label={t('points.entry.reason')} hint={t('office.account.reasonHint')} multiline />
    </EditorSheet>
  );
}
