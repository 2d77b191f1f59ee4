import { matchTitle } from '../support/App';
import { defineScreens } from '../support/defineScreens';
import { setHealthPlatform } from '../support/healthPlatform';

defineScreens('health charts', async ({ app, t, captureScreen }) => {
  await app.openScenario({ scenario: 'demo', path: '/health' });
  await captureScreen('health-7-days', { isFullLength: true });
  await app.pressControl(t('metrics.periods.30d'), 'radio');
  await captureScreen('health-30-days', { isFullLength: true });

  for (const metric of ['steps', 'sleep', 'weight', 'training'] as const) {
    const name = matchTitle(t(`metrics.names.${metric}`));
    await app.pressControl(name);
    await app.pressControl(name, 'img');
    await captureScreen(`health-detail-${metric}`);
    await app.pressControl(t('common.back'));
  }
  for (const metric of ['activeEnergy', 'bodyFat'] as const) {
    await app.pressControl(matchTitle(t(`metrics.names.${metric}`)));
    await app.pressControl(t('metrics.periods.12m'), 'radio');
    await captureScreen(`health-detail-${metric}`);
    await app.pressControl(t('common.back'));
  }

  await setHealthPlatform(app, { readResult: 'failure' });
  await app.getControl(t('health.addEntry')).scrollIntoViewIfNeeded();
  await captureScreen('health-read-failed');
});

defineScreens('health connection', async ({ app, t, captureScreen }) => {
  await app.openScenario({ path: '/health' });
  await captureScreen('health-disconnected');
  await setHealthPlatform(app, { simulatedPlatform: 'healthConnect', availability: 'unsupported' });
  await captureScreen('health-unsupported');
  await setHealthPlatform(app, { availability: 'installRequired' });
  await captureScreen('health-install-required');

  await setHealthPlatform(app, { availability: 'available', permission: 'none' });
  await app.pressControl(t('health.connect', { platform: 'Health Connect' }));
  await captureScreen('health-denied');
  await setHealthPlatform(app, { simulatedPlatform: 'appleHealth', readResult: 'pending' });
  await captureScreen('health-loading');
  await setHealthPlatform(app, { readResult: 'success' });
  await captureScreen('health-empty');
  await setHealthPlatform(app, {
    simulatedPlatform: 'healthConnect',
    permission: 'some',
    dayOverrides: { '2027-01-22': { steps: 188_888, weight: 388.8 } },
  });
  await captureScreen('health-partial-large-values', { isFullLength: true });

  await app.pressControl(t('tabs.today'), 'tab');
  await app.pressControl(t('settings.title'));
  await app.pressControl(matchTitle('Health Connect'));
  await captureScreen('health-settings-sheet');
  await app.pressControl(t('health.disconnect'));
  await captureScreen('health-disconnect');
});

defineScreens('manual health entries', async ({ app, t, captureScreen }) => {
  await app.openScenario({ path: '/health' });
  await app.pressControl(t('health.addEntry'));
  await captureScreen('health-add-menu');
  await app.pressControl(t('health.workout.name'));
  await app.pressControl(t('common.more'));
  await captureScreen('health-workout-types');
  await app.pressControl(t('health.workoutTypes.intervalTraining'));
  await captureScreen('health-workout-sheet');
  await app.pressControl(t('common.save'));

  await app.pressControl(matchTitle(t('metrics.names.weight')));
  await captureScreen('health-detail-empty');
  await app.pressControl(t('health.weight.add'));
  await app.typeText(t('metrics.names.weight'), '783');
  await app.pressControl(t('common.save'));
  await captureScreen('health-weight-sheet-error');
  await app.typeText(t('metrics.names.weight'), '78,3');
  await app.pressControl(t('common.save'));
  await app.pressControl(matchTitle(t('common.today')));
  await captureScreen('health-weight-sheet-edit');
  await app.pressControl(t('common.close'));

  await app.pressControl(t('common.back'));
  await captureScreen('health-manual-only', { isFullLength: true });
  await app.pressControl(t('tabs.today'), 'tab');
  await captureScreen('health-today-manual-only', { isFullLength: true });
});

defineScreens('health onboarding', async ({ app, t, captureScreen }) => {
  await app.openScenario({ scenario: 'fresh-install' });
  for (const key of ['continue', 'continue', 'continue', 'notNow'] as const) {
    await app.pressControl(t(`common.${key}`));
  }
  await captureScreen('health-onboarding');
  await setHealthPlatform(app, {
    simulatedPlatform: 'healthConnect',
    availability: 'installRequired',
  });
  await captureScreen('health-onboarding-install-required');
});
