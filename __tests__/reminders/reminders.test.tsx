import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_REMINDER_PREFERENCES } from '@/domain/reminders';
import { addHabit } from '@/storage/habits/habits';
import { addPlanItem } from '@/storage/plan/planItems';
import { reminderPreferences } from '@/storage/reminders/reminders';
import type { Store } from '@/storage/store';

import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { TODAY } from '../support/dates';
import { pressControl, renderApp, runAndFlush, typeText } from '../support/renderApp';

function addOpenItems(store: Store) {
  addPlanItem(store, { date: TODAY, title: 'Dentist', startTime: '14:30', durationMin: 45 });
  addHabit(store, { title: 'Read', weekdays: [5] }, TODAY);
}

function enablePlanReminders(store: Store, { notifier }: FakeServices) {
  addOpenItems(store);
  notifier.permission.setValue('granted');
  reminderPreferences.setValue(store, { ...DEFAULT_REMINDER_PREFERENCES, isPlanEnabled: true });
}

/** Queries by label, because Testing Library's role query skips Android's native switch. */
function setSwitch(name: string, value: boolean) {
  return runAndFlush(() => fireEvent(screen.getByLabelText(name), 'valueChange', value));
}

it('neither asks for permission nor schedules by default', async () => {
  const { services } = await renderApp({ path: '/settings', arrange: addOpenItems });

  expect(services.notifier.calls.getValue()).toEqual([]);
});

it.each([
  ['Plan items', '14:30', 'Dentist', '14:30 – 15:15'],
  ['Habits', '20:00', '1 habit is open today', 'Read'],
])('schedules a notification when "%s" is switched on', async (name, time, title, body) => {
  const { services } = await renderApp({ path: '/settings', arrange: addOpenItems });

  await setSwitch(name, true);

  const [notification] = services.notifier.pending.getValue();
  expect(notification).toMatchObject({ time: Date.parse(`${TODAY}T${time}`), title, body });
});

it('cancels the notifications when their switch is turned off', async () => {
  const { services } = await renderApp({ path: '/settings', arrange: enablePlanReminders });

  await setSwitch('Plan items', false);

  expect(services.notifier.pending.getValue()).toEqual([]);
});

it('follows an edit', async () => {
  const { services } = await renderApp({ arrange: enablePlanReminders });
  await pressControl(/^Dentist/);

  await typeText('Title', 'Doctor');
  await pressControl('Save');

  expect(services.notifier.pending.getValue()).toMatchObject([{ title: 'Doctor' }]);
});

it('cancels the notification of a completed item', async () => {
  const { services } = await renderApp({ arrange: enablePlanReminders });

  await pressControl('Dentist', 'checkbox');

  expect(services.notifier.pending.getValue()).toEqual([]);
});

it('cancels the notification of a deleted item', async () => {
  const { services } = await renderApp({ arrange: enablePlanReminders });
  await pressControl(/^Dentist/);

  await pressControl('Delete');

  expect(services.notifier.pending.getValue()).toEqual([]);
});

it('cancels the notifications when all data is erased', async () => {
  const { services } = await renderApp({ path: '/settings', arrange: enablePlanReminders });
  await pressControl('Erase all data on this phone');

  await pressControl('Erase everything');

  expect(services.notifier.pending.getValue()).toEqual([]);
});

it('schedules nothing again after a restart', async () => {
  const { restartApp } = await renderApp({ arrange: enablePlanReminders });

  const { notifier } = await restartApp();

  expect(notifier.pending.getValue()).toHaveLength(1);
  expect(notifier.calls.getValue()).toEqual([]);
});

describe('with the permission denied', () => {
  async function renderDeniedSettings() {
    const { services } = await renderApp({ path: '/settings', arrange: addOpenItems });
    services.notifier.promptAnswer.setValue('denied');
    await setSwitch('Plan items', true);
    return services;
  }

  it('leads to the system settings', async () => {
    const { systemUi } = await renderDeniedSettings();

    await pressControl('Open settings');

    expect(systemUi.calls.getValue()).toContain('open settings');
  });

  it('schedules after it is granted in the system settings', async () => {
    const { notifier, appState } = await renderDeniedSettings();

    notifier.permission.setValue('granted');
    await runAndFlush(() => appState.setStatus('active'));

    expect(notifier.pending.getValue()).toMatchObject([{ title: 'Dentist' }]);
    expect(screen.queryByText(/not allowed to send notifications/)).toBeNull();
  });
});
