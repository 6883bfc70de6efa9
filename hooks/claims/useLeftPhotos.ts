import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useToast } from '../../contexts/ToastContext';
import { resumePick } from '../../services/claims/resumePick';
import { tidyPhotos } from '../../services/photos/tidyPhotos';
import { useSession } from '../account/useSession';

/** Deals with what the app's last run left: stray copies of photos are removed, and a receipt that was being picked opens in the form. */
export function useLeftPhotos(): void {
  const toast = useToast();
  const navigation = useNavigation();
  const { memberId } = useSession();
  useEffect(tidyPhotos, []);
  useEffect(() => {
    if (!memberId) return;
    resumePick(memberId).then(
      isResumed => isResumed && navigation.navigate('Tabs', { screen: 'Scan' }, { pop: true }),
      ({ message }: Error) => toast({ tone: 'error', message })
    );
  }, [memberId, navigation, toast]);
}
