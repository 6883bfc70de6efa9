import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';
import { text } from '../../domain/api/schemas';
import { amountSchema } from '../../domain/claims/claim';
import { i18n } from '../../locales/i18n';
import { Button } from '../Button';
import { MomentInput } from './MomentInput';
import { NumberField } from './NumberField';
import { TextField } from './TextField';
import { useZodForm } from './useZodForm';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));
jest.mock('../Icon', () => ({ Icon: () => null }));

const schema = z.object({ name: text(5), total: z.int().min(50_000) });

function Form({ onSave }: { onSave: (values: z.output<typeof schema>) => void }) {
  const { control, handleSubmit } = useZodForm(schema, { name: '' });
  return (
    <>
      <TextField control={control} name="name" label="Name" />
      <NumberField control={control} name="total" label="Total" isMoney />
      <Button label="Save" onPress={handleSubmit(values => onSave(values))} />
    </>
  );
}

function submit(name: string, total: string) {
  const onSave = jest.fn();
  render(<Form onSave={onSave} />);
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.changeText(screen.getByLabelText('Total'), total);
  fireEvent.press(screen.getByLabelText('Save'));
  return onSave;
}

test.each(['235000', '235.000', 'Rp 235.000,00', '235,000.00'])('takes %s as typed', async total => {
  const onSave = submit(' Ani ', total);
  await waitFor(() => expect(onSave).toHaveBeenCalledWith({ name: 'Ani', total: 235_000 }));
});

test.each([
  ['en', ' ', '50000', 'Fill this in.'],
  ['en', 'A\0', '50000', 'This has characters that can’t be saved.'],
  ['en', 'Ani', 'lots', 'Enter a whole number.'],
  ['id', 'Anindita', '50000', 'Maksimal 5 karakter.'],
  ['id', 'Ani', '40000', 'Isi minimal 50.000.'],
])('explains a mistake (%s: %j, %s) and keeps what was typed', async (language, name, total, message) => {
  await i18n.changeLanguage(language);
  const onSave = submit(name, total);
  await screen.findByText(message);
  expect(screen.getByLabelText('Total').props.value).toBe(total);
  expect(onSave).not.toHaveBeenCalled();
});

function AmountForm() {
  const { control, handleSubmit } = useZodForm(z.object({ amountIdr: amountSchema }), {});
  return <NumberField control={control} name="amountIdr" label="Total" isMoney onSubmitEditing={handleSubmit(jest.fn())} />;
}

test('an amount that is too large is refused in rupiah', async () => {
  await i18n.changeLanguage('en');
  render(<AmountForm />);
  fireEvent.changeText(screen.getByLabelText('Total'), '1000000001');
  fireEvent(screen.getByLabelText('Total'), 'submitEditing');
  expect(await screen.findByText('Enter an amount of Rp1.000.000.000 or less.')).toBeOnTheScreen();
});

test('an error clears when another field puts it right', async () => {
  const range = z.object({ from: z.int(), to: z.int() }).refine(({ from, to }) => from < to, { path: ['to'], message: 'Too low' });
  function RangeForm() {
    const { control, handleSubmit } = useZodForm(range, { from: 9, to: 5 });
    return (
      <>
        <NumberField control={control} name="from" label="From" />
        <NumberField control={control} name="to" label="To" />
        <Button label="Save" onPress={handleSubmit(() => undefined)} />
      </>
    );
  }
  render(<RangeForm />);
  fireEvent.press(screen.getByLabelText('Save'));
  await screen.findByText('Too low');
  fireEvent.changeText(screen.getByLabelText('From'), '1');
  await waitFor(() => expect(screen.queryByText('Too low')).toBeNull());
});

describe.each([
  ['Jakarta until 1964', 30],
  ['Jakarta in 1943', 120],
  ['Makassar in 1930', -2],
])('a picker that knows the offset of %s', (_name, minutesAhead) => {
  const aheadMs = (date: Date) => (date.getFullYear() < 1970 ? minutesAhead * 60_000 : 0);

  test.each([null, '1990-08-17', '1961-05-20'])('opens at %s and saves the day that was tapped', value => {
    const android = jest.replaceProperty(Platform, 'OS', 'android');
    const onChange = jest.fn();
    render(<MomentInput mode="date" label="Birth date" value={value} max="2027-01-06" onChange={onChange} />);
    fireEvent.press(screen.getByRole('button'));
    android.restore();

    // As DatePickerModule.java does: the tapped day, at the time of day that it opened with.
    const { value: opened, onValueChange } = jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
    const shown = new Date(opened.getTime() + aheadMs(opened));
    const tapped = new Date(1960, 2, 15, shown.getHours(), shown.getMinutes());
    onValueChange!({} as never, new Date(tapped.getTime() - aheadMs(tapped)));
    expect(shown.getDate()).toBe(Number((value ?? '2027-01-06').slice(-2)));
    expect(onChange).toHaveBeenCalledWith('1960-03-15');
  });
});
