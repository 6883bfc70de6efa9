import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Linking } from 'react-native';
import { type Mall, mallSchema } from '../../domain/malls/mall';
import { tenantSchema } from '../../domain/malls/tenant';
import { DEMO_FLOORS } from '../../domain/plan/demoLayout';
import { demoDrawingKey, demoNodeId } from '../../domain/plan/demoPlans';
import { FloorPlanScreen } from './FloorPlanScreen';
import { MallInfoScreen } from './MallInfoScreen';
import { TenantDetailScreen } from './TenantDetailScreen';

const mallId = 'griya-nusa';
/** As a phone has kept it since before a mall had an address, hours or `hasPlan`. */
const MALL = mallSchema.parse({
  ...{ id: mallId, name: 'Mall', format: 'home_living', city: 'Tangerang', lat: 0, lng: 0, timeZone: 'Asia/Jakarta', floors: DEMO_FLOORS },
  planImageKeys: Object.fromEntries(DEMO_FLOORS.map(floor => [floor, demoDrawingKey(mallId, floor)])),
});
const tenantAt = (name: string, unit: string, place?: string) =>
  tenantSchema.parse({
    ...{ id: name, mallId, name, category: 'kids', description: '', hours: {}, logoKey: null, aliases: [], outletText: null },
    ...{ floor: 'G', unit, mapNodeId: place ? demoNodeId(mallId, place) : null },
  });
const mockTenants = {
  data: {},
  items: [
    tenantAt('Alfa', 'G-02', 'G-02'),
    tenantAt('Beta', 'G-02', 'G-02'),
    tenantAt('Kios', 'Atrium', 'G-atrium'),
    tenantAt('Lebar', 'G-03, G-04'),
    tenantAt('Luar', 'G-99'),
  ],
};
let mockMall: Mall;
const mockNavigation = { navigate: jest.fn(), setParams: jest.fn() };

jest.mock('@react-navigation/native', () => ({
  NavigationContext: require('react').createContext(undefined),
  useNavigation: () => mockNavigation,
}));
jest.mock('@react-navigation/bottom-tabs', () => ({ BottomTabBarHeightContext: require('react').createContext(0) }));
jest.mock('../../hooks/malls/useMall', () => ({
  useMall: () => ({ mall: mockMall, malls: [mockMall], zoneOf: () => mockMall.timeZone }),
  useMalls: () => ({}),
}));
jest.mock('../../hooks/directory/useTenants', () => ({
  useTenants: () => mockTenants,
  useTenant: (id: string) => ({ resource: mockTenants, tenant: mockTenants.items.find(tenant => tenant.id === id) }),
}));
jest.mock('../../components/zoom/ZoomView', () => ({ ZoomView: ({ children }: { children: unknown }) => children }));

/** Waits for the icons' font too. */
async function show(Shown: ComponentType<never>, params = {}) {
  const Routed = Shown as ComponentType<{ navigation: object; route: object }>;
  render(<Routed navigation={mockNavigation} route={{ params }} />);
  await act(async () => undefined);
}
const showPlan = (params: object) => show(FloorPlanScreen, params);
const showTenant = (id: string) => show(TenantDetailScreen, { id });
const press = (text: string) => act(async () => fireEvent.press(screen.getByText(text)));

beforeEach(() => void (mockMall = MALL));

test.each([
  ['Alfa', 1],
  ['Beta', 1],
  ['Kios', 0],
  ['Lebar', 2],
])('"Show on map" names %s, and highlights its %d units', async (name, units) => {
  await showTenant(name);
  await press('Show on map');
  await showPlan(mockNavigation.navigate.mock.lastCall[1]);
  expect(screen.getByLabelText(`Plan of floor G, with ${name} highlighted`)).toBeTruthy();
  expect(screen.queryAllByTestId('highlighted-unit')).toHaveLength(units);
});

test('a visitor finds both tenants of one unit, a kiosk and the facilities, and is led to one', async () => {
  await showPlan({ nodeId: demoNodeId(mallId, '2-stairs') });
  await press('I am near…');
  const counts = ['Alfa', 'Beta', 'Kios', 'Lebar', 'Luar', 'Toilets', 'Prayer room', 'ATM'].map(name => screen.queryAllByText(name).length);
  expect(counts).toEqual([1, 1, 1, 1, 0, 3, 3, 3]);
  await press('Beta');
  expect(screen.getByText(/^Take the (lift|escalator) up to floor 2/)).toBeTruthy();
  expect(screen.getByText('Follow the line to Stairs')).toBeTruthy();
});

test('a tenant that the plan lacks, or whose mall has none, has no "Show on map"', async () => {
  await showTenant('Luar');
  expect(screen.getByText('This place is not on the floor plan.')).toBeTruthy();
  expect(screen.queryByText('Show on map')).toBeNull();
  mockMall = { ...MALL, hasPlan: false };
  await showTenant('Alfa');
  expect(screen.getByText('Floor G · G-02')).toBeTruthy();
  expect(screen.queryByText(/Show on map|floor plan/)).toBeNull();
});

test("a mall's address and hours are shown, and its number can be called", async () => {
  const hours = { 0: { open: '09:00', close: '21:00' } };
  mockMall = { ...MALL, address: 'Jl. Contoh 1', phone: '(021) 555-0100', hours };
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await show(MallInfoScreen);
  expect(screen.getByText('Jl. Contoh 1')).toBeTruthy();
  expect(screen.getByText('09:00 – 21:00')).toBeTruthy();
  await press('(021) 555-0100');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:0215550100');
});
