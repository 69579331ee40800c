import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createSampleBasis,
  createSampleProgress,
  createStreakPlan,
  SAMPLE_TODAY,
  type SamplePlan,
} from '../dev/sampleData/plan';
import { createSampleScan } from '../dev/sampleData/scans';
import type { TestOptions, TestServices } from '../dev/testing/createTestServices';
import { FakeClock } from '../dev/testing/FakeClock';
import {
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../dev/testing/renderApp';

const scan = createSampleScan();

async function renderPlan(plan: SamplePlan = {}, options: TestOptions = {}): Promise<TestServices> {
  const services = await renderApp({ ...options, data: { plan, ...options.data } });
  await openTab('Plan');
  return services;
}

function renderBuiltPlan(plan: SamplePlan = {}, options: TestOptions = {}): Promise<TestServices> {
  const basis = createSampleBasis(scan);
  return renderPlan({ basis, ...plan }, { data: { scans: [scan] }, ...options });
}

function expectStreak(dayCount: number): void {
  expect(screen.getByRole('heading', { name: `${dayCount} day streak` })).toBeOnTheScreen();
}

async function typeNewHabit(title: string): Promise<void> {
  await pressButton('New habit');
  fireEvent.changeText(screen.getByLabelText('Habit name'), title);
}

async function waitForEditorToClose(): Promise<void> {
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Close' })).toBeNull(), {
    timeout: 10_000,
  });
}

describe('streak', () => {
  it('acceptance 8: yesterday and today make streak 2, and unchecking today makes 1', async () => {
    await renderPlan(createStreakPlan(['Walk'], 2, SAMPLE_TODAY));
    expectStreak(2);

    await pressControl('checkbox', 'Walk');

    expectStreak(1);
  });

  it('is restored by checking yesterday', async () => {
    await renderPlan(createStreakPlan(['Walk'], 4, '2027-01-09'));

    await pressButton('Edit yesterday');
    await pressControl('checkbox', 'Walk');

    expectStreak(5);
  });

  it('follows a check on Home', async () => {
    await renderApp({ data: { plan: createStreakPlan(['Walk'], 3) } });

    await pressControl('checkbox', 'Walk');

    expect(screen.getByRole('button', { name: 'Streak: 4 days' })).toBeOnTheScreen();
  });

  it('rolls over on Home at midnight while the app is open', async () => {
    const clock = new FakeClock('2027-01-11T23:59:59.900Z');
    await renderApp({ clock, data: { plan: createStreakPlan(['Walk'], 3) } });
    expect(screen.getByRole('button', { name: 'Streak: 3 days' })).toBeOnTheScreen();

    clock.isoTime = '2027-01-12T00:00:00Z';

    expect(await screen.findByRole('button', { name: 'Streak: 0 days' })).toBeOnTheScreen();
  });

  it('shows earlier months in the calendar', async () => {
    await renderPlan(createStreakPlan(['Walk'], 12));

    await pressButton('Streak calendar');
    await pressButton('Previous month');

    expect(screen.getByLabelText('December 30: done')).toBeOnTheScreen();
  });
});

describe('habit editor', () => {
  it('adds a habit before any scan, and keeps it after a relaunch', async () => {
    const services = await renderPlan();
    await typeNewHabit('  水を飲む 💧 ');

    await pressButton('Save habit');
    await relaunchApp(services);

    expect(screen.getByRole('checkbox', { name: '水を飲む 💧' })).not.toBeChecked();
  });

  it('explains a duplicate title', async () => {
    await renderPlan(createStreakPlan(['Walk'], 1));
    await typeNewHabit('walk');

    await pressButton('Save habit');

    expect(screen.getByText('You already have a habit with this name.')).toBeOnTheScreen();
  });

  it('asks before discarding typed text, and keeps it on request', async () => {
    await renderPlan();
    await typeNewHabit('Stretch');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Habit name')).toHaveDisplayValue('Stretch');
  });

  it('keeps the text and shows the error when saving fails', async () => {
    const services = await renderPlan();
    await typeNewHabit('Stretch');
    services.storage.shouldFailWrite = () => true;

    await pressButton('Save habit');

    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Habit name')).toHaveDisplayValue('Stretch');
  });

  it.each([
    ['it is paused', 'switch', 'Pause habit'],
    ['today’s weekday is removed', 'checkbox', 'Monday'],
  ])('takes a habit off today’s list when %s', async (_name, role, name) => {
    await renderPlan(createStreakPlan(['Walk'], 3));
    await pressButton('Edit Walk');

    await pressControl(role, name);
    await pressButton('Save habit');
    await waitForEditorToClose();

    expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
    expectStreak(3);
  });

  it('deletes a habit after confirmation', async () => {
    await renderPlan(createStreakPlan(['Walk'], 3));
    await pressButton('Edit Walk');

    await pressButton('Delete habit');
    await pressButton('Delete');
    await waitForEditorToClose();

    expect(screen.getByText('No habits yet')).toBeOnTheScreen();
  });
});

describe('programs', () => {
  it('opens day 4 once a free user has subscribed from its paywall', async () => {
    await renderBuiltPlan({ programs: [createSampleProgress('skincare', 3)] });
    await pressButton(/^Skincare program/);

    await pressButton('Unlock all 56 days');
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Finish day 4' })).toBeOnTheScreen();
  });

  it('adds a recurring task as a habit', async () => {
    await renderBuiltPlan({ programs: [createSampleProgress('jawline', 1)] });
    await pressButton(/^Jawline program/);

    await pressButton('Add to my habits: Five gentle chin tucks');
    await pressButton('Back');

    expect(screen.getByRole('checkbox', { name: 'Five gentle chin tucks' })).toBeOnTheScreen();
  });

  it('reopens a day that was finished by mistake', async () => {
    await renderBuiltPlan();
    await pressButton(/^Hair program/);
    await pressButton('Finish day 1');

    await pressButton(/^Day 1:/);
    await pressButton('Mark as not done');

    expect(screen.getByRole('button', { name: 'Finish day 1' })).toBeOnTheScreen();
  });
});

describe('reminder', () => {
  async function turnReminderOn(options?: TestOptions): Promise<TestServices> {
    const services = await renderApp(options);
    await openTab('Settings');
    await pressControl('switch', 'Daily reminder');
    return services;
  }

  it('requests no permission until it is turned on', async () => {
    const { reminders } = await renderApp();

    await openTab('Settings');

    expect(reminders.permissionRequestCount).toBe(0);
  });

  it('is scheduled at the picked time', async () => {
    const { reminders } = await turnReminderOn();

    await pressButton('Reminder time, 8:00 PM');
    await pressControl('radio', '7:00 AM');

    expect(reminders.scheduledTime).toBe('07:00');
  });

  it('is canceled when it is turned off', async () => {
    const { reminders } = await turnReminderOn();

    await pressControl('switch', 'Daily reminder');

    expect(reminders.scheduledTime).toBeNull();
  });

  it('stays off and links to system settings when permission is denied', async () => {
    const { device } = await turnReminderOn({ reminders: { isPermissionDenied: true } });

    await pressButton('Open settings');

    expect(device.openSystemSettings).toHaveBeenCalled();
    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  });

  it('turns on when the user returns with the permission granted', async () => {
    const { device, reminders } = await turnReminderOn({ reminders: { isPermissionDenied: true } });

    reminders.isPermissionDenied = false;
    await act(async () => device.enterForeground());

    expect(reminders.scheduledTime).toBe('20:00');
  });

  it('keeps the previous time when scheduling fails', async () => {
    const { reminders } = await turnReminderOn();
    reminders.shouldFailScheduling = true;

    await pressButton('Reminder time, 8:00 PM');
    await pressControl('radio', '7:00 AM');

    expect(screen.getByText('Couldn’t change the reminder')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reminder time, 8:00 PM')).toBeOnTheScreen();
  });

  it('is scheduled again at launch', async () => {
    const { reminders } = await renderApp({ data: { settings: { reminderTime: '08:30' } } });

    expect(reminders.scheduledTime).toBe('08:30');
  });

  it('opens Plan when its tap launched the app', async () => {
    await renderApp({ reminders: { isLaunchedByPress: true } });

    expect(screen.getByRole('button', { name: 'Plan' })).toBeSelected();
  });

  it('opens Plan when it is tapped over another screen', async () => {
    const { reminders } = await renderBuiltPlan();
    await pressButton(/^Hair program/);

    await act(async () => reminders.pressNotification());

    expect(screen.getByRole('button', { name: 'Plan' })).toBeSelected();
  });
});
