import { configure } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native views, and the bottom sheet warns about a missing handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

setUpTests();
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  // Firestore listeners update the store at any time, which `act` cannot enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Linking.getInitialURL.mockResolvedValue(null);
});
