import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createStore } from 'zustand/vanilla';
import '../locales/i18n';
import { BRAND } from '../domain/brand/brand';
import { openLink, startByLink } from '../tests/app/androidLinks';
import { Entrance } from './Entrance';

const mockMember = createStore<{ member?: { name: string } }>(() => ({}));

jest.mock('expo-linking', () => require('../tests/app/androidLinks').expoLinking);
jest.mock('react-native/Libraries/Utilities/BackHandler', () => jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'));
jest.mock('../hooks/account/useSession', () => ({ useSession: () => require('zustand').useStore(mockMember) }));
jest.mock('../hooks/malls/useMall', () => ({ useChosenMall: () => ({ id: 'west' }) }));
jest.mock('../screens/account/SignInFailure', () => ({ SignInFailure: () => null }));
jest.mock('../screens/account/AccountGate', () => ({}));
jest.mock('../screens/MallPickerScreen', () => ({}));
jest.mock('../screens/FirstProfileScreen', () => ({ FirstProfileScreen: () => mockText('First profile') }));
jest.mock('./BackgroundWork', () => ({ BackgroundWork: () => null }));
jest.mock('./allRoutes', () => {
  const route = (name: string, path: string) => ({
    path,
    title: () => name,
    load: async () => (props: { route: { params?: { id: string } } }) => mockText(`${name} screen ${props.route.params?.id ?? ''}`),
  });
  return { tabRoutes: { Home: route('Home', '') }, stackRoutes: { PromoDetail: route('Promo', 'promos/:id') } };
});
jest.mock('../components/Icon', () => ({ Icon: () => null }));

function mockText(text: string) {
  const { Text } = require('react-native');
  return <Text>{text}</Text>;
}

const settle = (change: () => void) =>
  act(async () => {
    change();
    await jest.runOnlyPendingTimersAsync();
  });
const nameMember = (name: string) => settle(() => mockMember.setState({ member: { name } }));

beforeEach(async () => {
  jest.useFakeTimers();
  mockMember.setState({}, true);
  startByLink(`${BRAND.linkScheme}://app/promos/first`);
  render(<Entrance />);
  await settle(() => undefined);
});

test('a link that revives the app opens its screen, and so does one that comes later', async () => {
  expect(screen.getByText('Promo screen first')).toBeVisible();
  await settle(() => openLink(`${BRAND.linkScheme}://app/promos/second`));
  expect(screen.getByText('Promo screen second')).toBeVisible();
});

test('nothing runs behind the first profile form, and the screen that it interrupted continues', async () => {
  await settle(() => openLink(`${BRAND.linkScheme}://signed-in?code=granted`));
  await nameMember('');
  expect(screen.getByText('First profile')).toBeVisible();
  expect(screen.queryByText(/screen/, { includeHiddenElements: true })).toBeNull();
  await settle(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await nameMember('Ani');
  expect(screen.getByText('Promo screen first')).toBeVisible();
});

test('a link that was followed is not followed again after the form', async () => {
  await settle(() => openLink(`${BRAND.linkScheme}://app/promos/second`));
  await settle(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settle(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await nameMember('');
  await nameMember('Ani');
  expect(screen.getByText('Home screen')).toBeVisible();
});

test.each([`${BRAND.linkScheme}:/`, 'https://club.example.co.id'])(
  'a link to %s that comes during the form is followed after it',
  async start => {
    await nameMember('');
    await settle(() => openLink(`${start}/app/promos/second`));
    await nameMember('Ani');
    expect(screen.getByText('Promo screen second')).toBeVisible();
  }
);
