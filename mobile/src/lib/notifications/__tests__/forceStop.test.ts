const phone = require('expo-notifications');

const WATER = {
  reminder: { id: 'water', time: '08:00' },
  repeats: 'daily',
  next: '2031-03-03T08:00',
  message: { title: 'Water' },
};

function startProcess() {
  jest.resetModules();
  jest.doMock('expo-notifications', () => phone);
  return require('../gateway').pushGateway;
}

test('alarms ring after a force-stop, and are set only once a process', async () => {
  const { permission, scheduled, presented, forceStop, fireDue } = phone.fake;
  permission.status = 'granted';
  await startProcess().schedule([WATER]);
  forceStop();

  const gateway = startProcess();
  await gateway.schedule([WATER]);
  const request = scheduled.get('water-daily');
  await gateway.schedule([{ ...WATER, next: '2031-03-04T08:00' }]);
  expect(scheduled.get('water-daily')).toBe(request);

  fireDue(new Date(2031, 2, 4, 8, 0));
  expect(presented).toHaveLength(1);
});
