import { readDeployedCastSettings } from '../../functions/src/cast/castSettings';

function setEnvironment(variables = {}) {
  const firebaseConfig = JSON.stringify({ projectId: 'league' });
  jest.replaceProperty(process, 'env', { FIREBASE_CONFIG: firebaseConfig, ...variables });
}

afterEach(() => jest.restoreAllMocks());

test('no page may frame the deployed big screen', () => {
  setEnvironment();

  expect(readDeployedCastSettings().frameAncestors).toBe("'none'");
});

test("the base URL defaults to the project's function", () => {
  setEnvironment();

  expect(readDeployedCastSettings().baseUrl).toBe(
    'https://us-central1-league.cloudfunctions.net/cast',
  );
});

test('CAST_BASE_URL replaces the default, without its trailing slash', () => {
  setEnvironment({ CAST_BASE_URL: 'https://tv.example.com/' });

  expect(readDeployedCastSettings().baseUrl).toBe('https://tv.example.com');
});
