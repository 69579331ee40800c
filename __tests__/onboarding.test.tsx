import { screen } from '@testing-library/react-native';

import { createTestServices } from '../dev/testing/createTestServices';
import { launchApp, pressButton, relaunchApp, renderApp } from '../dev/testing/renderApp';

it('acceptance 1: a fresh offline install reaches Home with one free scan', async () => {
  const services = await createTestServices({ data: null });
  services.network.setOnline(false);
  await launchApp(services);

  await pressButton('I understand');

  expect(screen.getByText('No scans yet')).toBeOnTheScreen();
  expect(screen.getByText('1 free scan left')).toBeOnTheScreen();
});

it('shows the disclaimer before the user continues', async () => {
  await renderApp({ data: null });

  expect(screen.getByText(/estimates for entertainment and styling/)).toBeOnTheScreen();
});

it('skips onboarding on the next launch', async () => {
  const services = await renderApp({ data: null });
  await pressButton('I understand');

  await relaunchApp(services);

  expect(screen.getByText('No scans yet')).toBeOnTheScreen();
});
