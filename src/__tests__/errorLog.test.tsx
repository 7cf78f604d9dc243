import { aPlant } from '../../test/fixtures/plants';
import { launchApp, press } from '../../test/launchApp';
import { memoryFiles } from '../../test/standIns/memoryStores';
import { standInServices, TEST_NOW } from '../../test/standIns/services';
import { createLogger, MAX_LOG_LINES } from '../services/log/logger';

const now = () => new Date(TEST_NOW);

test('the user can share the cause of a failure', async () => {
  const services = standInServices([aPlant()]);
  await launchApp(services);
  services.api.failure = 'server_error';
  await press('Stats');
  await press(/Check for new data/);
  await press(/^Sources and method/);
  await press(/Share the error log/);
  expect(services.sharing.shareText.mock.calls[0][0]).toMatch(
    /Updating the dataset failed: .*server_error/,
  );
});

test('an entry has the time, the operation and each cause', async () => {
  const logger = createLogger(memoryFiles(), now);
  logger.logError('Saving', new Error('outer', { cause: new Error('inner\nline') }));
  expect(await logger.readLog()).toEqual([
    '2027-06-15T12:00:00.000Z Saving failed: outer; caused by: inner line',
  ]);
});

test('the next launch reads only the newest entries', async () => {
  const files = memoryFiles();
  const logger = createLogger(files, now);
  for (let index = 0; index <= MAX_LOG_LINES; index++) logger.logError('Step', index);
  await logger.readLog();
  const lines = await createLogger(files, now).readLog();
  expect(lines).toHaveLength(MAX_LOG_LINES);
  expect(lines[0]).toMatch(/failed: 1$/);
});

test('entries stay in memory when the disk is full', async () => {
  const files = { ...memoryFiles(), writeText: () => Promise.reject(new Error('ENOSPC')) };
  const logger = createLogger(files, now);
  logger.logError('Saving', 'SQLITE_FULL');
  expect((await logger.readLog()).join()).toMatch(/SQLITE_FULL.*ENOSPC/);
});
