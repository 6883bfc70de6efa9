import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { text } from '../../domain/api/schemas';
import { amountSchema } from '../../domain/claims/claim';
import { i18n } from '../../locales/i18n';
import { Button } from '../Button';
import { NumberField } from './NumberField';
import { TextField } from './TextField';
import { useZodForm } from './useZodForm';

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
