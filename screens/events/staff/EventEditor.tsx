import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { ChipsField, useCategoryOptions } from '../../../components/form/ChipsField';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { EditorSheet } from '../../../components/form/EditorSheet';
import { PeriodOverNotice } from '../../../components/form/PeriodOverNotice';
import { SelectField } from '../../../components/form/Select';
import { TextField } from '../../../components/form/TextField';
import { ToggleField } from '../../../components/form/Toggle';
import { useStaleGuard } from '../../../components/form/useStaleGuard';
import { useZodForm } from '../../../components/form/useZodForm';
import { hasEnded } from '../../../domain/common/period';
import { eventInputSchema, type MallEvent } from '../../../domain/events/event';
import type { Mall } from '../../../domain/malls/mall';
import { useNow } from '../../../hooks/device/useNow';
import { useFloorPlan } from '../../../hooks/directory/useFloorPlan';
import { useTenants } from '../../../hooks/directory/useTenants';
import { useEventWrites } from '../../../hooks/events/useEvents';
import { usePlaces } from '../../directory/plan/usePlaces';

const BLANK = { title: '', description: '', locationText: '', mapNodeId: null, tags: [], major: false };

export function EventEditor({ mall, event, onClose }: { mall: Mall; event?: MallEvent; onClose: () => void }) {
  const { t } = useTranslation();
  const { create, update, archive } = useEventWrites();
  const form = useZodForm(eventInputSchema, event ?? { ...BLANK, mallId: mall.id });
  const { guard } = useStaleGuard(form, event, stored => stored);
  const { control } = form;
  const places = usePlaces(useFloorPlan(mall).data?.nodes ?? [], useTenants(mall.id).items).options;
  const categories = useCategoryOptions();
  const now = useNow();
  const isComing = event !== undefined && !hasEnded(event, now);
  const { startsAt, endsAt, locationText } = form.formState.dirtyFields;
  return (
    <EditorSheet
      title={t(event ? 'events.staff.edit' : 'events.staff.create')}
      form={form}
      onSave={body => guard(was => (was ? update({ params: { id: was.id }, body: { ...body, was } }) : create({ body })))}
      archive={
        event && { message: t(isComing ? 'events.staff.cancel' : 'events.staff.archive'), run: () => archive({ params: { id: event.id } }) }
      }
      onClose={onClose}
    >
      <TextField control={control} name="title" label={t('events.staff.title')} />
      <TextField control={control} name="description" label={t('events.staff.description')} multiline isOptional />
      <DateTimeField control={control} name="startsAt" label={t('promos.editor.starts')} zone={mall.timeZone} />
      <DateTimeField control={control} name="endsAt" label={t('promos.editor.ends')} zone={mall.timeZone} />
      <PeriodOverNotice endsAt={useWatch({ control, name: 'endsAt' })} now={now} />
      <TextField control={control} name="locationText" label={t('events.staff.location')} hint={t('events.staff.locationHint')} />
      {isComing && (startsAt || endsAt || locationText) && <Banner message={t('events.staff.moved')} />}
      {mall.hasPlan && <SelectField control={control} name="mapNodeId" label={t('events.staff.place')} options={places} isOptional />}
      <ChipsField
        control={control}
        name="tags"
        label={t('events.staff.tags')}
        hint={t('events.staff.tagsHint')}
        options={categories}
        isOptional
      />
      <ToggleField control={control} name="major" label={t('events.major')} hint={t('events.staff.majorHint')} />
    </EditorSheet>
  );
}
