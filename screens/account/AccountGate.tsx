import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { ScreenPermission } from '../../contexts/ScreenPermission';
import type { Permission } from '../../domain/members/permissions';
import { useMemberResource } from '../../hooks/account/useMember';
import { useSession } from '../../hooks/account/useSession';

export function SignInPrompt({ title, message }: { title?: string; message?: string }) {
  const { t } = useTranslation();
  const { signIn, isSigningIn, isExpired } = useSession();
  return (
    <EmptyState
      icon="person-outline"
      title={title ?? t('account.gate.title')}
      message={isExpired ? t('account.signIn.expired') : (message ?? t('account.gate.message'))}
      action={{ label: t('account.signIn.action'), onPress: signIn, isLoading: isSigningIn }}
    />
  );
}

/** Shows a screen only to those it is for. Its state starts anew for each account. */
export function AccountGate({ needs, permission, children }: { needs: 'member' | 'staff'; permission?: Permission; children: ReactNode }) {
  const { t } = useTranslation();
  const { member, isSignedIn, isStaff, may } = useSession();
  const resource = useMemberResource();
  const isLetIn = permission ? may(permission) : needs === 'member' || isStaff;
  const words = isStaff ? 'role' : 'staff';
  if (member && isLetIn) {
    return (
      <ScreenPermission key={member.id} value={permission}>
        {children}
      </ScreenPermission>
    );
  }
  return (
    <Screen>
      {isSignedIn ? (
        <ResourceView resource={resource}>
          {() => <EmptyState icon="badge" title={t(`account.gate.${words}Title`)} message={t(`account.gate.${words}Message`)} />}
        </ResourceView>
      ) : (
        <SignInPrompt />
      )}
    </Screen>
  );
}
