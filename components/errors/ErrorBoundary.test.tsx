import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('render failure');
const crashReporter = { reportError: jest.fn() };
let isFailing: boolean;

function FailingScreen() {
  if (isFailing) throw renderError;
  return <Text>Messages</Text>;
}

beforeEach(() => {
  isFailing = true;
  jest.spyOn(console, 'error').mockImplementation(jest.fn());
  render(
    <ErrorBoundary crashReporter={crashReporter} onRecover={() => (isFailing = false)}>
      <FailingScreen />
    </ErrorBoundary>,
  );
});
afterEach(() => jest.restoreAllMocks());

it('reports a render error', () => {
  expect(crashReporter.reportError).toHaveBeenCalledWith(renderError, 'ui.render');
});

it('shows the app again after Reopen Readback', () => {
  fireEvent.press(screen.getByLabelText('Reopen Readback'));

  expect(screen.getByText('Messages')).toBeOnTheScreen();
});
