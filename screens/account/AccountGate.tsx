import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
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
export function AccountGate({ needs, children }: { needs: 'member' | 'staff'; children: ReactNode }) {
  const { t } = useTranslation();
  const { member, isSignedIn, isStaff } = useSession();
  const resource = useMemberResource();
  if (member && (needs === 'member' || isStaff)) return <Fragment key={member.id}>{children}</Fragment>;
  return (
    <Screen>
      {isSignedIn ? (
        <ResourceView resource={resource}>
          {() => <EmptyState icon="badge" title={t('account.gate.staffTitle')} message={t('account.gate.staffMessage')} />}
        </ResourceView>
      ) : (
        <SignInPrompt />
      )}
    </Screen>
  );
}
