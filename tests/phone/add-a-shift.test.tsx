import { setTimeout } from 'node:timers/promises';
import { act, renderAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { App } from '../../src/screens/app/app';
import { openStore } from '../../src/store/store';
import { DOUBLE_TAP_MS } from '../../src/ui/double-tap';
import { nodeDevice } from '../support/node-device';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const PATIENCE = { timeout: 30_000 };
const device = nodeDevice();
const user = userEvent.setup();
const fill = async (label, text) => user.paste(await screen.findByLabelText(label, {}, PATIENCE), text);

/** Testing Library taps everything at the same point, so two quick taps would be taken for a double tap. */
async function press(name) {
  await act(() => setTimeout(DOUBLE_TAP_MS));
  await user.press(await screen.findByRole(/^(button|radio|tab)$/, { name }, PATIENCE));
}

afterAll(device.discard);

test('a new user adds a role and a shift, and the shift is in the database file', async () => {
  const errors = jest.spyOn(console, 'error');
  await renderAsync(<App device={device} />);
  await press('Got it');
  await press('Add role');
  await fill('Role name', 'Server');
  await fill('Hourly rate', '20');
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Role name')).not.toBeOnTheScreen(), PATIENCE);

  await press('Add shift');
  await fill('Start date', '1/4/2027');
  await fill('Start time', '9');
  await fill('End time', '1730');
  await press('30 min');
  expect(await screen.findByText('$160.00', {}, PATIENCE)).toBeOnTheScreen();
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Start time')).not.toBeOnTheScreen(), PATIENCE);

  await press('Period');
  expect(await screen.findAllByText('$160.00', {}, PATIENCE)).not.toHaveLength(0);
  await screen.unmountAsync();
  expect(errors).not.toHaveBeenCalled();

  const store = await openStore(device);
  const { records } = await store.readArchive().finally(store.close);
  expect(records.drafts).toEqual([]);
  expect(records.shifts).toMatchObject([
    {
      start: '2027-01-04T09:00-05:00',
      end: '2027-01-04T17:30-05:00',
      breaks: [{ minutes: 30 }],
      roleId: records.roles[0].id,
    },
  ]);
});
