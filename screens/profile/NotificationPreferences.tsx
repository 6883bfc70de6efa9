import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Toggle } from '../../components/form/Toggle';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { TapGuard } from '../../components/TapGuard';
import { Text } from '../../components/Text';
import { useToast } from '../../contexts/ToastContext';
import { useIsShown } from '../../contexts/useIsShown';
import { type NotifPrefs, notifPrefsSchema } from '../../domain/members/member';
import { useUpdateMember } from '../../hooks/account/useMember';
import { PermissionBanner } from '../notifications/PermissionBanner';

export function NotificationPreferences({ saved }: { saved: NotifPrefs }) {
  const { t } = useTranslation();
  const toast = useToast();
  const isShown = useIsShown();
  const update = useUpdateMember();
  // A switch moves at once, and moves back if the save fails.
  const [saving, setSaving] = useState<Partial<NotifPrefs>>({});

  async function change(preference: keyof NotifPrefs, isOn: boolean) {
    setSaving(others => ({ ...others, [preference]: isOn }));
    const { error } = await update.run({ body: { notifPrefs: { [preference]: isOn } } });
    if (error) toast({ message: error.message, tone: 'error' });
    setSaving(others => ({ ...others, [preference]: undefined }));
  }

  return (
    <Stack gap="sm">
      <SectionHeader title={t('profile.notifications')} />
      <PermissionBanner />
      {/* The profile form's Save button stands over these. */}
      <TapGuard resetKey={isShown}>
        <Card>
          {notifPrefsSchema.keyof().options.map(preference => (
            <Toggle
              key={preference}
              label={t(`profile.prefs.${preference}`)}
              value={saving[preference] ?? saved[preference]}
              onChange={isOn => change(preference, isOn)}
            />
          ))}
          <Text variant="small" color="textSecondary">
            {t('profile.alwaysSent')}
          </Text>
        </Card>
      </TapGuard>
    </Stack>
  );
}
