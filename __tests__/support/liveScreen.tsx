import { screen } from '@testing-library/react-native';
import { seedLiveRoom } from './liveRoom';
import { pressButton, renderSignedInApp } from './renderApp';

/** Signs in and opens the Live screen of the user's only auction. Returns the device's services. */
export async function openLiveScreen(user, serviceOverrides = {}) {
  const services = await renderSignedInApp(user, serviceOverrides);
  await pressButton(/Office Premier League/);
  await screen.findByRole('button', { name: 'Auction menu' });
  return services;
}

export async function renderAsBidder(fixture = {}) {
  const room = await seedLiveRoom(fixture);
  return { ...room, services: await openLiveScreen(room.owner) };
}

export async function renderAsHost(fixture = {}) {
  const room = await seedLiveRoom(fixture);
  return { ...room, services: await openLiveScreen(room.hostUser) };
}

/** Stops the device's clock at `time`, so that a countdown holds still however slow the machine is. */
export function freezeClock(services, time) {
  jest.spyOn(services.clock, 'getDeviceTime').mockReturnValue(time);
}
