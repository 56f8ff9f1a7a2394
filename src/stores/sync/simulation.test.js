import { countRequests } from '../../../tests/support/sync/countRequests';
import { simulateSchedule } from '../../../tests/support/sync/simulateSchedule';

const SCHEDULE_COUNT = 100;
const EXPECTED_EVENT_NAMES = [
  'conflict',
  'deleteSong',
  'editOnComputer',
  'failedPrecondition',
  'killApp',
  'loseResponse',
  'racingUpload',
  'toggleOffline',
];

describe(`${SCHEDULE_COUNT} seeded schedules of three devices`, () => {
  const results = [];
  beforeAll(async () => {
    for (let seed = 1; seed <= SCHEDULE_COUNT; seed += 1)
      results.push({ seed, ...(await simulateSchedule(seed)) });
  }, 180000);

  it('converge without a lost edit, a returned deletion or a duplicate copy', () => {
    expect(results.filter(({ violations }) => violations.length > 0)).toEqual([]);
  });

  it.each(EXPECTED_EVENT_NAMES)('include the event %s', (name) => {
    expect(results.some(({ eventCounts }) => eventCounts[name] > 0)).toBe(true);
  });
});

it('sends 1 request without a change and 4 for one edit, with 1,000 songs', async () => {
  expect(await countRequests(1000)).toEqual({ idleCount: 1, editCount: 4 });
}, 180000);
