import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Stack } from '../../components/Stack';
import { LANGUAGES } from '../../domain/common/language';
import { usePreferences } from '../../hooks/account/usePreferences';
import { THEME_MODES } from '../../utils/theme';

export function DisplaySettings() {
  const { t } = useTranslation();
  const { language, setLanguage, themeMode, setThemeMode } = usePreferences();
  const languages = LANGUAGES.map(value => ({ value, label: t(`common.language.${value}`) }));
  const modes = THEME_MODES.map(value => ({ value, label: t(`common.themeMode.${value}`) }));
  return (
    <Card>
      <Stack>
        <Field label={t('account.menu.language')}>
          <SegmentedTabs label={t('account.menu.language')} options={languages} value={language} onChange={setLanguage} />
        </Field>
        <Field label={t('account.menu.appearance')}>
          <SegmentedTabs label={t('account.menu.appearance')} options={modes} value={themeMode} onChange={setThemeMode} />
        </Field>
      </Stack>
    </Card>
  );
}
