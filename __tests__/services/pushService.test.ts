import { setImmediate as flushPromises } from 'node:timers/promises';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';
import { MemoryStorage } from '../../dev/fakes/fakeStoreServices';
import { createPushService } from '../../src/services/pushService';

// Only the native module is replaced, so notifee's own validation runs, as it does on Android.
jest.mock('@notifee/react-native', () => {
  const reactNative = require('react-native');
  const methodNames = [
    'addListener',
    'removeListeners',
    'createChannel',
    'createTriggerNotification',
    'displayNotification',
    'getInitialNotification',
    'getNotificationSettings',
    'requestPermission',
  ];
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.NotifeeApiModule = Object.fromEntries(
    methodNames.map(name => [name, jest.fn(async () => null)]),
  );
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const NOTIFICATION = {
  id: 'id-1',
  kind: 'start',
  auctionId: 'auction-1',
  title: 'Cup',
  body: 'Go',
};
const FUTURE_TIME = Date.UTC(2100, 0, 1);

function createService({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  const settings = { authorizationStatus, android: { alarm } };
  nativeModule.getNotificationSettings.mockResolvedValue(settings);
  nativeModule.requestPermission.mockResolvedValue(settings);
  return createPushService({}, new MemoryStorage());
}

afterEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
});

describe('permission', () => {
  test.each([
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'undetermined'],
  ])('%s before any request is %s', async (statusName, expected) => {
    const push = createService({ authorizationStatus: AuthorizationStatus[statusName] });

    expect(await push.getPermission()).toBe(expected);
  });

  test('DENIED after a request is denied', async () => {
    const push = createService({ authorizationStatus: AuthorizationStatus.DENIED });

    expect(await push.requestPermission()).toBe('denied');
  });
});

describe('schedule', () => {
  test.each([undefined, 1000])('displays a notification with fireAt=%s at once', async fireAt => {
    await createService().schedule({ ...NOTIFICATION, fireAt });

    expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject({
      id: 'id-1',
      data: { auctionId: 'auction-1' },
      android: {
        channelId: nativeModule.createChannel.mock.lastCall[0].id,
        smallIcon: 'ic_notification',
        pressAction: { launchActivity: 'default' },
      },
    });
  });

  test.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with exact alarms %s, sets an alarm of type %s', async (settingName, alarmTypeName) => {
    const push = createService({ alarm: AndroidNotificationSetting[settingName] });

    await push.schedule({ ...NOTIFICATION, fireAt: FUTURE_TIME });

    expect(nativeModule.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: FUTURE_TIME,
      alarmManager: { type: AlarmType[alarmTypeName] },
    });
  });

  test.each([
    ['android', 'R&amp;D &lt;b&gt;'],
    ['ios', 'R&D <b>'],
  ])('on %s, passes markup in a name as %j', async (platform, expectedTitle) => {
    Platform.OS = platform;

    await createService().schedule({ ...NOTIFICATION, title: 'R&D <b>' });

    expect(nativeModule.displayNotification.mock.lastCall[0].title).toBe(expectedTitle);
  });
});

describe('onPress', () => {
  const notification = { data: { auctionId: 'auction-1' } };
  const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');

  function emitEvent(subscription, type) {
    return subscription.mock.lastCall[0]({ type, detail: { notification } });
  }

  async function recordPresses(push) {
    const auctionIds = [];
    push.onPress(auctionId => auctionIds.push(auctionId), console.error);
    await flushPromises();
    return auctionIds;
  }

  test.each([
    ['PRESS', ['auction-1']],
    ['DISMISSED', []],
  ])('reports a %s event as %j', async (typeName, expectedIds) => {
    const auctionIds = await recordPresses(createService());

    await emitEvent(onForegroundEvent, EventType[typeName]);

    expect(auctionIds).toEqual(expectedIds);
  });

  test('reports a tap from before the subscription, to the first subscriber only', async () => {
    const push = createService();

    await emitEvent(onBackgroundEvent, EventType.PRESS);

    expect([await recordPresses(push), await recordPresses(push)]).toEqual([['auction-1'], []]);
  });

  test('reports the notification that launched the app', async () => {
    nativeModule.getInitialNotification.mockResolvedValueOnce({ notification });

    expect(await recordPresses(createService())).toEqual(['auction-1']);
  });
});
