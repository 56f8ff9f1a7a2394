import { reportContent } from '../../../../functions/arrangements/reportContent';
import { createArrangementFixtures } from '../../support/createArrangementFixtures';
import { getOutcome } from '../../support/serverFixtures';
import { setUpServer } from '../../support/setUpServer';
import { REPORT_REASONS } from '../../../../src/lib/arrangements/reportReasons';

const server = setUpServer();
const { createMember, storeArrangement, readMatchingDocuments } = createArrangementFixtures(server);
let owner;
let reporter;
let arrangement;

const sendReport = (data, caller = reporter) =>
  getOutcome(
    server.call(reportContent, {
      caller,
      data: { targetType: 'arrangement', targetId: arrangement.id, reason: 'spam', ...data },
    }),
  );
const readReports = () => readMatchingDocuments('reports', 'reporterId', reporter.uid);

beforeEach(async () => {
  [owner, reporter] = await Promise.all([createMember(), server.createCaller()]);
  arrangement = await storeArrangement(owner);
});

it('stores a repeated report once', async () => {
  await sendReport();
  await sendReport();
  expect(await readReports()).toMatchObject([
    { targetId: arrangement.id, ownerId: owner.uid, reason: 'spam' },
  ]);
});

it('stores a report of a profile', async () => {
  await sendReport({ targetType: 'profile', targetId: owner.uid });
  expect(await readReports()).toMatchObject([{ targetType: 'profile', ownerId: owner.uid }]);
});

it('accepts every reason that the app offers', async () => {
  for (const { reason } of Object.values(REPORT_REASONS).flat())
    expect(await sendReport({ reason })).toBe('accepted');
});

it('stores nothing for a deleted target', async () => {
  await sendReport({ targetId: 'missing' });
  expect(await readReports()).toEqual([]);
});

it('refuses a report of the caller’s own content', async () => {
  expect(await sendReport({}, owner)).toBe('invalid-request');
});

it.each([{ reason: 'boring' }, { targetType: 'lesson' }, { targetId: 'a/b/c' }])(
  'refuses %j',
  async (data) => {
    expect(await sendReport(data)).toBe('invalid-request');
  },
);

it('refuses a report past the daily limit', async () => {
  server.services.rateLimits.reportsPerUser = { maxCount: 1, windowMs: 60000 };
  await sendReport();
  expect(await sendReport({ targetType: 'profile', targetId: owner.uid })).toBe('rate-limited');
});
