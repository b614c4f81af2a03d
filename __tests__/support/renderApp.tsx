import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { registerCleanup } from './cleanup';
import { createTestServices } from './testServices';

/** Waits for an enabled control and presses it in the same tick, before a render can replace it. */
export async function pressControl(role, name) {
  await waitFor(() => fireEvent.press(screen.getByRole(role, { name, disabled: false })));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function renderApp(services) {
  const view = render(<App services={services} />);
  registerCleanup(view.unmount);
  return view;
}

/** Renders the real App and signs in through its Google button. Returns the device's services. */
export async function renderSignedInApp(account, serviceOverrides = {}) {
  const services = createTestServices(account, serviceOverrides);
  renderApp(services);
  await pressButton('Continue with Google');
  await screen.findByRole('heading', { name: 'My Auctions' });
  return services;
}
