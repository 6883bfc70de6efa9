import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { BRAND } from '../../domain/brand/brand';
import { useAbout } from '../../hooks/account/useAbout';

const { name, company, support } = BRAND;

export function About() {
  const { t } = useTranslation();
  const { openPolicy, writeToSupport } = useAbout();
  return (
    <Stack gap="sm">
      <Text variant="label" color="textSecondary" role="heading">
        {t('account.about.title', { name })}
      </Text>
      <Card isFlush>
        <ListRow icon="privacy-tip" title={t('account.about.privacy')} role="link" onPress={() => openPolicy('privacy')} />
        <Divider />
        <ListRow icon="description" title={t('account.about.terms')} role="link" onPress={() => openPolicy('terms')} />
        <Divider />
        <ListRow
          icon="mail"
          title={t('account.about.contact', { company })}
          subtitle={[support.email, support.phone].filter(Boolean).join('\n')}
          role="link"
          onPress={writeToSupport}
        />
      </Card>
    </Stack>
  );
}
