import { hasJoinedOrScheduled } from '../../src/notifications/permissionRule';
import { chooseDelivery, getPressRouteName } from '../../src/notifications/routing';

test.each`
  permission        | isInForeground | openAuctionId  | expected
  ${'granted'}      | ${true}        | ${null}        | ${'system'}
  ${'granted'}      | ${true}        | ${'auction-1'} | ${'none'}
  ${'granted'}      | ${true}        | ${'auction-2'} | ${'system'}
  ${'granted'}      | ${false}       | ${'auction-1'} | ${'system'}
  ${'denied'}       | ${true}        | ${null}        | ${'banner'}
  ${'undetermined'} | ${true}        | ${null}        | ${'banner'}
  ${'denied'}       | ${false}       | ${null}        | ${'none'}
`(
  'delivery for auction-1 is $expected with permission=$permission, isInForeground=$isInForeground, openAuctionId=$openAuctionId',
  ({ expected, ...conditions }) => {
    expect(chooseDelivery('auction-1', conditions)).toBe(expected);
  },
);

test('nothing is delivered while the device shows the big screen', () => {
  const conditions = { permission: 'granted', isInForeground: true, isCasting: true };

  expect(chooseDelivery('auction-1', conditions)).toBe('none');
});

test('a tap opens the report of an auction that has completed since', () => {
  expect(getPressRouteName({ status: 'completed' })).toBe('Report');
});

describe('the permission request', () => {
  const buildMembership = (role, status) => ({
    auction: { id: 'auction-1', status },
    participant: { role },
  });

  test('follows joining', () => {
    expect(hasJoinedOrScheduled([], [buildMembership('spectator', 'live')])).toBe(true);
  });

  test('follows scheduling a draft', () => {
    const previous = [buildMembership('host', 'draft')];

    expect(hasJoinedOrScheduled(previous, [buildMembership('host', 'scheduled')])).toBe(true);
  });

  test('does not follow creating a draft', () => {
    expect(hasJoinedOrScheduled([], [buildMembership('host', 'draft')])).toBe(false);
  });
});
