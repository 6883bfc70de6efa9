import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { useToast } from '../../contexts/ToastContext';
import { collectState, isUsedUp } from '../../domain/promos/promo';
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
  // Once the count shows a voucher whose answer was lost, the next tap is for another.
  const occasion = String(resource.data?.offer?.collected);
  useEffect(reset, [reset, id, isOnline, isSignedIn, occasion]);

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
    if ((await run({ params: { id } }, { occasion })).ok) toast({ message: t('promos.collect.done'), tone: 'success' });
  }

  const promo = resource.data;
  const state = promo && collectState(promo, { isSignedIn, isOnline, now });
  const voucherId = promo?.offer?.voucherId;
  const tenantId = promo?.tenantId;
  const viewVoucher = voucherId ? () => navigation.navigate('VoucherDetail', { id: voucherId }) : undefined;

  function footer() {
    if (promo && state) {
      return (
        <CollectBar
          promo={promo}
          state={state}
          onCollect={collect}
          onViewVoucher={viewVoucher}
          isPending={isPending || isSigningIn}
          error={error}
        />
      );
    }
    if (viewVoucher) return <Button icon="qr-code-2" label={t('promos.collect.view')} onPress={viewVoucher} />;
    if (!promo?.earning || promo.isLocked || isUsedUp(promo) || promo.standing?.pointsLeft === 0) return undefined;
    const scan = () => navigation.navigate('Tabs', { screen: 'Scan' }, { pop: true });
    return <Button icon="document-scanner" label={t('account.home.scan')} onPress={scan} />;
  }

  const openTenant = tenantId ? () => navigation.navigate('TenantDetail', { id: tenantId }) : undefined;
  return (
    <Screen resource={resource} footer={footer()}>
      <ResourceView resource={resource}>{data => <PromoView promo={data} now={now} onOpenTenant={openTenant} />}</ResourceView>
    </Screen>
  );
}
