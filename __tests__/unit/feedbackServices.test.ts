import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import Sound from 'react-native-sound';
import { createSoundPlayer } from '../../src/services/soundPlayer';
import { createWakeLock } from '../../src/services/wakeLock';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('react-native-sound', () => Object.assign(jest.fn(), { setCategory: jest.fn() }));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

/** Makes each Sound finish loading with `error`. Returns the mock of their `play` method. */
function mockSoundLoading(error) {
  const play = jest.fn();
  Sound.mockImplementation((_fileName, _basePath, onLoaded) => {
    setImmediate(onLoaded, error);
    return { play };
  });
  return play;
}

beforeEach(() => jest.clearAllMocks());

test('sounds use the category that obeys the silent switch', () => {
  createSoundPlayer();

  expect(Sound.setCategory).toHaveBeenCalledWith('Ambient', false);
});

test('a sound that plays twice is loaded once', async () => {
  const play = mockSoundLoading(null);
  const player = createSoundPlayer();

  await Promise.all([player.playEffect('bid'), player.playEffect('bid')]);

  expect(Sound.mock.calls.map(([fileName]) => fileName)).toEqual(['bid.wav']);
  expect(play).toHaveBeenCalledTimes(2);
});

test('a sound that fails to load rejects with its name', async () => {
  mockSoundLoading({ message: 'resource not found' });

  await expect(createSoundPlayer().playEffect('sold')).rejects.toThrow('name=sold');
});

test('the display stays on until the last wake lock is released', () => {
  const wakeLock = createWakeLock();
  const releaseFirstLock = wakeLock.acquireLock();
  const releaseSecondLock = wakeLock.acquireLock();

  releaseFirstLock();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  releaseSecondLock();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
