import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { useToast } from '../../contexts/ToastContext';
import { collectState } from '../../domain/promos/promo';
import { useSession } from '../../hooks/account/useSession';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useNow } from '../../hooks/device/useNow';
import { useCollect, usePromo } from '../../hooks/promos/usePromos';
import type { ScreenProps } from '../../navigation/types';
import { SignInPrompt } from '../account/AccountGate';
import { CollectBar } from './CollectBar';
import { PromoView } from './PromoView';

export function PromoDetailScreen({ route, navigation }: ScreenProps<'PromoDetail'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const { isSignedIn, signIn, isSigningIn } = useSession();
  const resource = usePromo(id);
  const { run, isPending, error, reset } = useCollect();
  const now = useNow(1_000);
  const isOnline = useIsOnline();
  useEffect(reset, [reset, id, isOnline, isSignedIn]);

  if (resource.error?.isFinal) {
    const browse = { label: t('promos.missing.action'), onPress: () => navigation.navigate('Tabs', { screen: 'Promos' }, { pop: true }) };
    return (
      <Screen>
        {isSignedIn ? (
          <EmptyState icon="local-offer" title={t('promos.missing.title')} message={t('promos.missing.message')} action={browse} />
        ) : (
          <SignInPrompt title={t('promos.join.title')} message={t('promos.missing.guest')} />
        )}
      </Screen>
    );
  }

  async function collect() {
    if (!isSignedIn) return signIn();
    if ((await run({ params: { id } })).ok) toast({ message: t('promos.collect.done'), tone: 'success' });
  }

  const promo = resource.data;
  const state = promo && collectState(promo, { isSignedIn, isOnline, now });
  const voucherId = promo?.offer?.voucherId;
  const tenantId = promo?.tenantId;
  const footer = promo && state && (
    <CollectBar
      promo={promo}
      state={state}
      onCollect={collect}
      onViewVoucher={voucherId ? () => navigation.navigate('VoucherDetail', { id: voucherId }) : undefined}
      isPending={isPending || isSigningIn}
      error={error}
    />
  );
  const openTenant = tenantId ? () => navigation.navigate('TenantDetail', { id: tenantId }) : undefined;
  return (
    <Screen resource={resource} footer={footer}>
      <ResourceView resource={resource}>{data => <PromoView promo={data} now={now} onOpenTenant={openTenant} />}</ResourceView>
    </Screen>
  );
}
