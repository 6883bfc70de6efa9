import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { isOnlyCashier } from '../domain/members/grant';
import { useSession } from '../hooks/account/useSession';

/** Takes a cashier to the scanner as the app opens or they sign in, unless a link has led elsewhere. */
export function useCashierStart(): void {
  const container = use(NavigationContainerRefContext);
  const { member } = useSession();
  const cashierId = member && isOnlyCashier(member.grants) ? member.id : null;
  useEffect(() => {
    if (cashierId && container?.getCurrentRoute()?.name === 'Home') container.navigate('StaffRedeem');
  }, [cashierId, container]);
}
