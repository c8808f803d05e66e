const { runSoak } = require('./soak/run');

jest.setTimeout(180_000);

test('random histories keep the promise on both simulated phones', async () => {
  const { alerts, lost, breaches } = await runSoak({ histories: 200, seed: 1 });
  expect(breaches).toEqual([]);
  expect(alerts['on time']).toBeGreaterThan(400);
  expect(lost.mendable.baseline).toBeGreaterThan(0);
});

test.each([
  [
    're-arming',
    {
      file: 'armed-alerts.ts',
      from: 'const entry = armed.get(alert.id);',
      to: 'if (pending.includes(alert.id)) return true; $&',
    },
  ],
  [
    'the inexact fallback',
    { file: 'notifications.ts', from: 'AlarmType.SET_AND_ALLOW_WHILE_IDLE', to: 'AlarmType.SET_ALARM_CLOCK' },
  ],
])('the soak catches the removal of %s', async (_, mutation) => {
  const { breaches } = await runSoak({ histories: 60, seed: 1, systems: ['android'], mutation });
  expect(breaches).toContainEqual(expect.stringContaining('missed'));
});
