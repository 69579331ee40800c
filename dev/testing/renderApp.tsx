import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { TAB_ROLE } from '../../src/config/accessibility';
import type { TabParamList } from '../../src/types/navigation';
import { createTestServices, type TestOptions, type TestServices } from './createTestServices';

/** Lets the stand-ins' promises resolve and React render the result. */
export async function flushUpdates(): Promise<void> {
  await act(async () => {});
}

/** Launches the whole app on `services`, and waits for its first screen. */
export async function launchApp(services: TestServices): Promise<void> {
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  await flushUpdates();
}

export async function renderApp(options?: TestOptions): Promise<TestServices> {
  const services = await createTestServices(options);
  await launchApp(services);
  return services;
}

/** Terminates the app and launches it again on the same storage. */
export async function relaunchApp(services: TestServices): Promise<void> {
  screen.unmount();
  await launchApp(services);
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: keyof TabParamList): Promise<void> {
  return pressControl(TAB_ROLE, name);
}
