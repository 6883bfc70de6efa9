import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DateField } from '../../components/form/DateField';
import { EditorSheet } from '../../components/form/EditorSheet';
import { TextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { Text } from '../../components/Text';
import { useToast } from '../../contexts/ToastContext';
import { contactOf } from '../../domain/api/auth';
import { memberDetailsSchema, moveSchema } from '../../domain/api/memberDesk';
import type { StaffMember } from '../../domain/api/points';
import { text } from '../../domain/api/schemas';
import { dateIn } from '../../domain/common/time';
import { nameOf } from '../../domain/members/member';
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
  const { dirtyFields } = form.formState;
  const today = dateIn(Date.now(), useProgramme().timeZone);
  return (
    <EditorSheet
      title={t('office.account.correct')}
      form={form}
      // Only what was changed here, so that a colleague's change to the other field stays.
      onSave={typed =>
        correction.run({
          params: { id },
          body: { ...(dirtyFields.name && { name: typed.name }), ...(dirtyFields.birthDate && { birthDate: typed.birthDate }) },
        })
      }
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('account.firstProfile.name')} autoCapitalize="words" />
      <DateField control={form.control} name="birthDate" label={t('account.firstProfile.birthDate')} isOptional max={today} />
    </EditorSheet>
  );
}

const moveFormSchema = moveSchema.pick({ reason: true }).extend({ address: text(254) });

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
      <TextField
        control={form.control}
        name="reason"
        label={t('points.entry.reason')}
        hint={t('office.account.moveReasonHint')}
        multiline
      />
    </EditorSheet>
  );
}

export function RecordDeletionDialog({ member, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const deletion = useMemberChange('recordDeletion');

  async function record() {
    const { ok, error } = await deletion.run({ params: { id: member.id } });
    // After a lost reply, or a colleague's request, the member is already gone.
    if (!ok && error.status !== 404) return;
    toast({ message: t('office.account.deleted') });
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <ConfirmDialog
      isOpen
      title={t('office.account.deleteQuestion', { name: nameOf(member) })}
      message={t('office.account.deleteNote', { points: t('common.points', { count: member.balance }) })}
      confirm={{ variant: 'danger', label: t('office.account.deleteConfirm'), isLoading: deletion.isPending, onPress: record }}
      error={deletion.error}
      onClose={onClose}
    />
  );
}
