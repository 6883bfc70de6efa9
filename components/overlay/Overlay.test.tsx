import { createNavigationContainerRef, NavigationContainer, StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { type ComponentType, use, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, BackHandler, DeviceEventEmitter, Keyboard, KeyboardAvoidingView, Modal } from 'react-native';
import { ScreenPermission } from '../../contexts/ScreenPermission';
import '../../locales/i18n';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { FormSheet } from '../form/FormSheet';
import { Input } from '../form/Input';
import { TextField } from '../form/TextField';
import { UnsavedGuard } from '../form/UnsavedGuard';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { OverlayHost } from './OverlayHost';

// The real host, Android's Back button, and the TextInput that puts a controlled value back.
jest.mock('./Overlay', () => jest.requireActual('./Overlay'));
jest.mock('react-native/Libraries/Utilities/BackHandler', () => jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'));
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

const Stack = createNativeStackNavigator();
const navigator = createNavigationContainerRef<Record<string, undefined>>();
const Other = () => <Text>Another screen</Text>;

function open(Subject: ComponentType) {
  render(
    <OverlayHost>
      <ScreenPermission value="claims.review">
        <NavigationContainer ref={navigator} initialState={{ routes: [{ name: 'First' }, { name: 'Subject' }] }}>
          <Stack.Navigator>
            <Stack.Screen name="First" component={Other} />
            <Stack.Screen name="Subject" component={Subject} />
            <Stack.Screen name="Linked" component={Other} />
          </Stack.Navigator>
        </NavigationContainer>
      </ScreenPermission>
    </OverlayHost>
  );
}

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
/** The titles that a screen reader can reach. */
const titles = () => screen.queryAllByRole('heading').map(heading => heading.props.children);
const readOut = () =>
  jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls.map(([view]) => (view as unknown as { props: object }).props);

function Editor() {
  const [isOpen, setIsOpen] = useState(false);
  const [note, setNote] = useState('');
  const close = () => setIsOpen(false);
  return (
    <>
      <Button label="Edit" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <FormSheet title="Editor" confirm={{ label: 'Save', onPress: close }} error={null} hasTypedText={note !== ''} onClose={close}>
          <Input label="Note" value={note} onChangeText={text => setNote(text.replace('!', ''))} />
        </FormSheet>
      )}
    </>
  );
}

function openEditor(note: string) {
  open(Editor);
  press('Edit');
  fireEvent(screen.getByLabelText('Note'), 'change', { nativeEvent: { text: note, eventCount: 1 } });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('one render swaps two sheets, with no native Modal, and the screen is free afterwards', () => {
  function Redemption() {
    const [step, setStep] = useState(0);
    const next = () => setStep((step + 1) % 3);
    return (
      <>
        <Button label="Start" onPress={next} />
        {step > 0 && <ConfirmDialog key={step} isOpen title={`Step ${step}`} confirm={{ label: 'Next', onPress: next }} onClose={next} />}
      </>
    );
  }
  open(Redemption);
  for (let round = 0; round < 2; round++) {
    press('Start');
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
    press('Next');
    expect(titles()).toEqual(['Step 2']);
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    press('Next');
    expect(titles()).toEqual([]);
    expect(readOut().at(-1)).toMatchObject({ accessibilityLabel: 'Start' });
  }
});

test('one render closes a sheet and the question over it', () => {
  openEditor('typed');
  press('Close');
  expect(titles()).toEqual(['Discard your changes?']);
  press('Discard');
  expect(titles()).toEqual([]);
  press('Edit');
  expect(titles()).toEqual(['Editor']);
});

test('Back closes the topmost sheet, and leaves the screen only when none is open', () => {
  const exit = jest.spyOn(BackHandler, 'exitApp');
  openEditor('typed');
  pressBack();
  expect(titles()).toEqual(['Discard your changes?']);
  pressBack();
  expect(titles()).toEqual(['Editor']);
  press('Save');
  expect(navigator.getCurrentRoute()?.name).toBe('Subject');
  pressBack();
  expect(navigator.getCurrentRoute()?.name).toBe('First');
  expect(exit).not.toHaveBeenCalled();
});

test('a screen reader starts at the title, can escape, and returns to the button that opened the sheet', () => {
  openEditor('');
  fireEvent(screen.getByRole('heading'), 'layout');
  fireEvent(screen.getByLabelText('Editor'), 'accessibilityEscape');
  expect(titles()).toEqual([]);
  expect(readOut()).toMatchObject([{ children: 'Editor' }, { accessibilityLabel: 'Edit' }]);
});

test('a sheet puts away the keyboard of the screen, and stays above one that was already on its way', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  open(Editor);
  const room = () => screen.UNSAFE_getByType(KeyboardAvoidingView).children[0] as typeof screen.root;
  await act(async () => {
    await room().props.onLayout({ persist: jest.fn(), nativeEvent: { layout: { y: 0, height: 800 } } });
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 500, height: 300 } });
  });
  press('Edit');
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(room().props.style).toContainEqual({ paddingBottom: 300 });
});

test('a keystroke is not undone while its value travels to the sheet, but one that the form refuses is', () => {
  const { Commands } = require('react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent');
  const setText = jest.spyOn(Commands, 'setTextAndSelection').mockImplementation(() => undefined);
  openEditor('a');
  expect(screen.getByLabelText('Note').props.text).toBe('a');
  expect(setText).not.toHaveBeenCalled();
  fireEvent(screen.getByLabelText('Note'), 'change', { nativeEvent: { text: 'a!', eventCount: 2 } });
  expect(setText.mock.calls.map(call => call[2])).toEqual(['a']);
});

test("a sheet keeps its screen's route, navigation and permission, and waits while another screen lies over that", () => {
  function Content() {
    const navigation = useNavigation();
    return (
      <Button label={`${useRoute().name} ${use(ScreenPermission)}`} onPress={() => navigation.dispatch(StackActions.push('Linked'))} />
    );
  }
  open(() => (
    <Sheet isOpen title="Details" onClose={jest.fn()}>
      <Content />
    </Sheet>
  ));
  press('Subject claims.review');
  expect(titles()).toEqual([]);
  expect(screen.getByText('Another screen')).toBeVisible();
  pressBack();
  expect(titles()).toEqual(['Details']);
});

test('unsaved input is asked about when its screen is closed from under another', () => {
  function Form() {
    const { control } = useForm({ defaultValues: { note: '' } });
    return (
      <>
        <TextField control={control} name="note" label="Note" />
        <UnsavedGuard control={control} />
      </>
    );
  }
  open(Form);
  fireEvent.changeText(screen.getByLabelText('Note'), 'typed');
  act(() => navigator.navigate('Linked'));
  act(() => navigator.dispatch(StackActions.popToTop()));
  press('Discard');
  expect(navigator.getCurrentRoute()?.name).toBe('First');
});
