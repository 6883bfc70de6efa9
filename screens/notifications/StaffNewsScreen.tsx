import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ChipsField } from '../../components/form/ChipsField';
import { TextField } from '../../components/form/TextField';
import { UnsavedGuard } from '../../components/form/UnsavedGuard';
import { useZodForm } from '../../components/form/useZodForm';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useToast } from '../../contexts/ToastContext';
import { languagesOf, type News, newsSchema } from '../../domain/notifications/notification';
import { useStaffMalls } from '../../hooks/malls/useMall';
import { useSendNews } from '../../hooks/notifications/useInbox';

const BLANK = { en: '', id: '' };

export function StaffNewsScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const malls = useStaffMalls();
  const sending = useSendNews();
  const [unconfirmed, setUnconfirmed] = useState<News | null>(null);
  const form = useZodForm(newsSchema, { mallIds: malls.map(mall => mall.id), title: BLANK, body: BLANK });

  const [language, otherLanguage] = unconfirmed ? languagesOf(unconfirmed) : [];

  function close() {
    setUnconfirmed(null);
    sending.reset();
  }

  async function send() {
    if (!unconfirmed || !(await sending.run({ body: unconfirmed })).ok) return;
    setUnconfirmed(null);
    form.reset();
    toast({ message: t('notifications.news.sent'), tone: 'success' });
  }

  return (
    <Screen footer={<Button icon="send" label={t('notifications.news.send')} onPress={form.handleSubmit(news => setUnconfirmed(news))} />}>
      <ChipsField
        control={form.control}
        name="mallIds"
        label={t('notifications.news.malls')}
        hint={t('notifications.news.mallsHint')}
        options={malls.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <Text variant="small" color="textSecondary">
        {t('notifications.news.languagesHint')}
      </Text>
      {(['id', 'en'] as const).map(language => (
        <Fragment key={language}>
          <TextField
            control={form.control}
            name={`title.${language}`}
            label={t('notifications.news.title', { language: t(`common.language.${language}`) })}
          />
          <TextField
            control={form.control}
            name={`body.${language}`}
            label={t('notifications.news.body', { language: t(`common.language.${language}`) })}
            multiline
          />
        </Fragment>
      ))}
      <UnsavedGuard control={form.control} />
      <ConfirmDialog
        isOpen={unconfirmed !== null}
        title={t('notifications.news.confirmTitle')}
        message={t('notifications.news.confirmMessage')}
        confirm={{ label: t('notifications.news.confirm'), isLoading: sending.isPending, onPress: send }}
        error={sending.error}
        onClose={close}
      >
        {language && !otherLanguage && <Text>{t(`notifications.news.onlyIn.${language}`)}</Text>}
      </ConfirmDialog>
    </Screen>
  );
}
