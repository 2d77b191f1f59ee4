import { diffNotifications, type LocalNotification } from './reminders';

const NOW = 1000;
const NO_CHANGES = { obsoleteIds: [], missingNotifications: [] };

function createNotification(time: number): LocalNotification {
  return { id: `plan/${time}`, time, title: 'Dentist', body: '14:30' };
}

it('leaves an unchanged notification pending', () => {
  const changes = diffNotifications([createNotification(2000)], [createNotification(2000)], NOW);

  expect(changes).toEqual(NO_CHANGES);
});

it.each([{ time: 3000 }, { title: 'Doctor' }, { body: '14:30 – 15:00' }])(
  'replaces a notification after the change %j',
  (change) => {
    const pending = createNotification(2000);
    const changed = { ...pending, ...change };

    expect(diffNotifications([pending], [changed], NOW)).toEqual({
      obsoleteIds: ['plan/2000'],
      missingNotifications: [changed],
    });
  },
);

it('schedules nothing for a time that has passed', () => {
  expect(diffNotifications([], [createNotification(NOW)], NOW)).toEqual(NO_CHANGES);
});

it('keeps a notification that the system has not delivered on time', () => {
  const notifications = [createNotification(900)];

  expect(diffNotifications(notifications, notifications, NOW)).toEqual(NO_CHANGES);
});

it('schedules only the earliest 60 notifications', () => {
  const expected = Array.from({ length: 100 }, (_, index) => createNotification(1100 - index));

  const { missingNotifications } = diffNotifications([], expected, NOW);

  expect(missingNotifications).toHaveLength(60);
  expect(missingNotifications.at(-1)?.time).toBe(1060);
});
