import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RecordingCrashReporter } from '../../dev/fakes/fakeStoreServices';
import { AppErrorBoundary } from '../../src/screens/Failure/AppErrorBoundary';
import { InvalidSettingsScreen } from '../../src/screens/Failure/InvalidSettingsScreen';
import { ServicesContext } from '../../src/services/ServicesContext';

describe('error boundary', () => {
  const error = new TypeError('lot is undefined');

  // React logs every error that a boundary catches.
  beforeEach(() => {
    jest.spyOn(console, 'error').mockReturnValue(undefined);
  });
  afterEach(() => jest.restoreAllMocks());

  function renderFailingContent() {
    const crashReporter = new RecordingCrashReporter();
    const Content = jest.fn(() => {
      throw error;
    });
    render(
      <ServicesContext value={{ crashReporter }}>
        <AppErrorBoundary>
          <Content />
        </AppErrorBoundary>
      </ServicesContext>,
    );
    return { crashReporter, Content };
  }

  test('reports a render error', () => {
    const { crashReporter } = renderFailingContent();

    expect(crashReporter.reports).toEqual([{ error, operation: 'render' }]);
  });

  test('mounts its content again on Back to Home', () => {
    const { Content } = renderFailingContent();
    Content.mockImplementation(() => <Text>My Auctions</Text>);

    fireEvent.press(screen.getByRole('button', { name: 'Back to Home' }));

    expect(screen.getByText('My Auctions')).toBeOnTheScreen();
  });
});

test('an incomplete build names each invalid setting', () => {
  render(<InvalidSettingsScreen settingNames={['FIREBASE_API_KEY', 'APPLE_SERVICES_ID']} />);

  expect(screen.getAllByText(/FIREBASE_API_KEY|APPLE_SERVICES_ID/)).toHaveLength(2);
});
