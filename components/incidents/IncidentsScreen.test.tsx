import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDispatchFeed } from '@/dev/fakes/dispatchFeed';
import { applyChange, renderOnPhone } from '@/dev/testing/renderOnPhone';
import { TestAgency } from '@/dev/testing/TestAgency';

import { IncidentsScreen } from './IncidentsScreen';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('expo-router', () => ({ useRouter: () => ({}), useFocusEffect: () => undefined }));

let agency, dispatchFeed;

beforeEach(async () => {
  agency = new TestAgency();
  dispatchFeed = createFakeDispatchFeed(agency.clock.getTimeMs, agency.dana.unit);
  const phone = await agency.signInPhone(agency.dana, { overrides: { dispatchFeed } });
  await renderOnPhone(phone, <IncidentsScreen />);
});
afterEach(() => applyChange(() => agency.close()));

it('lists the feed’s incidents as assigned, other active and recently closed', () => {
  const headings = screen.getAllByText(/^(Assigned to you|Other active|Recently closed)$/);

  expect(headings.map((heading) => heading.props.children)).toEqual([
    'Assigned to you',
    'Other active',
    'Recently closed',
  ]);
});

it('sets the unit’s next status through the feed', async () => {
  await applyChange(() => fireEvent.press(screen.getByText('Mark en route')));

  const [incident] = await dispatchFeed.listIncidents();
  expect(incident.units[0].status).toBe('enRoute');
});
