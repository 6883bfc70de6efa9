import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { TapGuard } from '../../components/TapGuard';
import { useToast } from '../../contexts/ToastContext';
import { useSession } from '../../hooks/account/useSession';
import { useDismissal, usePeopleToCheck } from '../../hooks/oversight/useOversight';
import { useStaffMember } from '../../hooks/points/useStaffMembers';
import { MemberHeading } from '../points/MemberHeading';
import { UnseenClaims } from '../review/UnseenClaims';
import { Suspend, Suspension } from './Suspension';

interface PersonPaneProps {
  id: string;
  /** They have been taken off the list of people to check. */
  onDismissed: () => void;
}

export function PersonPane({ id, onDismissed }: PersonPaneProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { memberId } = useSession();
  const member = useStaffMember(id);
  const signs = usePeopleToCheck().items.find(person => person.id === id)?.signs ?? [];
  const isDeleted = member.error?.status === 404;
  const dismissal = useDismissal();

  async function dismiss() {
    if (!(await dismissal.run({ params: { id } })).ok) return;
    toast({ message: t('oversight.dismissed') });
    onDismissed();
  }

  const footer = signs.length > 0 && (
    <TapGuard>
      <ErrorBanner error={dismissal.error} />
      <Button icon="check" label={t('oversight.dismiss')} isLoading={dismissal.isPending} onPress={dismiss} />
    </TapGuard>
  );
  return (
    <Screen resource={member} footer={footer}>
      {member.data && <MemberHeading member={member.data} />}
      {isDeleted && <Banner tone="neutral" message={t('oversight.deleted')} />}
      {member.data?.suspension && <Suspension member={member.data} />}
      {signs.map(({ sentence }) => (
        <Banner key={sentence} tone="warning" icon="visibility" message={sentence} />
      ))}
      <UnseenClaims memberId={id} onOpen={claimId => navigation.dispatch(StackActions.push('ReviewDesk', { id: claimId }))} />
      {(isDeleted || member.data?.suspension === null) && id !== memberId && <Suspend id={id} />}
      {member.data && (
        <Button variant="text" label={t('oversight.viewPoints')} onPress={() => navigation.navigate('StaffMember', { id })} />
      )}
    </Screen>
  );
}
