import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ResourceView } from '../../components/ResourceView';
import { Text } from '../../components/Text';
import { useToast } from '../../contexts/ToastContext';
import { PERSON_LINK_MONTHS } from '../../domain/members/member';
import { useDeletionLosses, useRequestDeletion } from '../../hooks/account/useProfile';

export function DeletionDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const losses = useDeletionLosses();
  const deletion = useRequestDeletion();

  async function confirm() {
    if (!(await deletion.run())) return;
    toast({ message: t('profile.deletion.done') });
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  return (
    <ConfirmDialog
      isOpen
      title={t('profile.deletion.title')}
      message={t('profile.deletion.message')}
      confirm={{
        label: t('profile.deletion.confirm'),
        variant: 'danger',
        isDisabled: !losses.data,
        isLoading: deletion.isPending,
        onPress: confirm,
      }}
      error={deletion.error}
      onClose={onClose}
    >
      <ResourceView resource={losses}>
        {({ points, vouchers, drawEntries }) => (
          <Banner
            tone="warning"
            title={t('profile.deletion.losses')}
            message={[
              t('common.points', { count: points }),
              t('profile.deletion.vouchers', { count: vouchers }),
              t('profile.deletion.entries', { count: drawEntries }),
            ].join('\n')}
          />
        )}
      </ResourceView>
      <Text variant="caption" color="textSecondary">
        {t('profile.deletion.kept', { months: PERSON_LINK_MONTHS })}
      </Text>
    </ConfirmDialog>
  );
}
