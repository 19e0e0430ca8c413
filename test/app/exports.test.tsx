import { advanceTime, launchWithVineyard, openTab, tapButton } from './support/phone.tsx';

const FILE_NAME = 'rowrose-register-2024-01-01-to-2024-06-13.csv';
let phone;

async function finishJob(state) {
  phone.server.exportJob.state = state;
  await advanceTime(3_000);
}

beforeEach(async () => {
  phone = await launchWithVineyard();
  await openTab('Register');
  await tapButton('Export');
  await tapButton('Start export');
  await tapButton('Back');
});

it('downloads and notifies while the user is on another screen', async () => {
  await finishJob('done');
  expect(phone.device.exportFiles.downloadFile.mock.calls).toEqual([
    [expect.anything(), FILE_NAME],
  ]);
  expect(phone.device.notifier.showNotification.mock.calls).toMatchObject([
    [{ title: 'Your export is ready' }],
  ]);
});

it('resumes polling after a restart', async () => {
  await phone.launchApp();
  await finishJob('done');
  expect(phone.device.exportFiles.downloadFile).toHaveBeenCalledTimes(1);
});

it('shows a banner that leads to the share sheet if notifications are denied', async () => {
  phone.device.notifier.showNotification.mockResolvedValue(false);
  await finishJob('done');
  await tapButton('View');
  await tapButton('Open or share');
  expect(phone.device.exportFiles.shareFile).toHaveBeenCalledWith(FILE_NAME, 'text/csv');
});

it('retries a failed job', async () => {
  await finishJob('failed');
  await tapButton('Retry');
  expect(phone.server.exportJob).toMatchObject({
    state: 'queued',
    kind: 'register',
    format: 'csv',
  });
});
