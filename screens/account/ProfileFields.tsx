import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ChipsField, useCategoryOptions } from '../../components/form/ChipsField';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { dateIn } from '../../domain/common/time';
import type { profileSchema } from '../../domain/members/member';
import { useNow } from '../../hooks/device/useNow';
import { useProgramme } from '../../hooks/programme/useProgramme';

type Profile = z.infer<typeof profileSchema>;

export function ProfileFields({ control }: { control: Control<Profile, unknown, Profile> }) {
  const { t } = useTranslation();
  const today = dateIn(useNow(), useProgramme().timeZone);
  const categories = useCategoryOptions();
  return (
    <>
      <TextField control={control} name="name" label={t('account.firstProfile.name')} autoComplete="name" autoCapitalize="words" />
      <DateField
        control={control}
        name="birthDate"
        label={t('account.firstProfile.birthDate')}
        hint={t('account.firstProfile.birthDateHint')}
        isOptional
        max={today}
      />
      <ChipsField
        control={control}
        name="interests"
        label={t('account.firstProfile.interests')}
        hint={t('account.firstProfile.interestsHint')}
        isOptional
        options={categories}
      />
    </>
  );
}
