import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { type Toast, ToastProvider, useToast } from '../contexts/ToastContext';
import { ToastHost } from './ToastHost';

let show: (toast: Toast) => void;

function App() {
  show = useToast();
  return <ToastHost />;
}

const add = (...toasts: Toast[]) => act(() => toasts.forEach(show));
const wait = (ms: number) => act(() => jest.advanceTimersByTime(ms));
const shown = () => screen.queryAllByText(/^[A-E]$/).map(text => text.props.children);

beforeEach(() => {
  jest.useFakeTimers();
  render(<App />, { wrapper: ToastProvider });
});

test('a toast hides no other, each has its own time, and a repeat shows once', () => {
  add({ message: 'A' });
  wait(3_000);
  add({ message: 'B' }, { message: 'B' });
  expect(shown()).toEqual(['A', 'B']);
  wait(1_000);
  expect(shown()).toEqual(['B']);
  wait(3_000);
  expect(shown()).toEqual([]);
});

test('past three the rest wait, and plain ones make way sooner than those that must be read', () => {
  add({ message: 'A', mustBeRead: true }, { message: 'B' }, { message: 'c', tone: 'error' }, { message: 'D' });
  expect(shown()).toEqual(['A', 'B', 'C']);
  wait(2_000);
  expect(shown()).toEqual(['A', 'C', 'D']);
  wait(4_000);
  expect(shown()).toEqual(['A', 'C']);
});

test('one that stays long can be dismissed', () => {
  add({ message: 'A', tone: 'error' }, { message: 'B' });
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  expect(shown()).toEqual(['B']);
});
