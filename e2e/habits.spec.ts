import { expect, test } from './support/test';

test('a Mon/Wed/Fri habit checked on three scheduled days shows a streak of 3 on Tuesday', async ({
  app,
}) => {
  await app.openScenario({ path: '/goals', now: '2027-01-20T09:00:00' });
  await app.pressControl('Add habit');
  await app.typeText('Title', 'Read');
  for (const weekday of ['Tuesday', 'Thursday', 'Saturday', 'Sunday']) {
    await app.pressControl(weekday, 'checkbox');
  }
  await app.pressControl('Save');
  const checkbox = app.getControl('Read', 'checkbox');
  for (const date of ['2027-01-20', '2027-01-22', '2027-01-25']) {
    await app.setTime(`${date}T09:00:00`);
    await expect(checkbox).not.toBeChecked();
    await checkbox.click();
    await expect(checkbox).toBeChecked();
  }

  await app.setTime('2027-01-26T09:00:00');

  const habitRow = app.getControl('Read, Mon, Wed, Fri · not due today, streak 3');
  await expect(habitRow.getByText('3', { exact: true })).toBeVisible();
});
