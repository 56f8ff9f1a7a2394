import { getCurrentStreak, getDayId, getLongestStreak, listRecentWeeks } from './practiceDays';

it('changes the day id at local midnight', () => {
  const dates = [new Date(2027, 0, 10, 23, 59), new Date(2027, 0, 11, 0, 1)];
  expect(dates.map(getDayId)).toEqual(['2027-01-10', '2027-01-11']);
});

describe('getCurrentStreak', () => {
  const dayIds = new Set(['2026-12-28', '2026-12-30', '2026-12-31', '2027-01-01']);

  it('counts consecutive days across a year boundary', () => {
    expect(getCurrentStreak(dayIds, '2027-01-01')).toBe(3);
  });

  it('keeps the streak until today has ended', () => {
    expect(getCurrentStreak(dayIds, '2027-01-02')).toBe(3);
  });

  it('returns 0 after a day without practice', () => {
    expect(getCurrentStreak(dayIds, '2027-01-03')).toBe(0);
  });
});

it('finds the longest streak in the past', () => {
  const dayIds = new Set(['2027-02-27', '2027-02-28', '2027-03-01', '2027-03-05']);
  expect(getLongestStreak(dayIds)).toBe(3);
});

it('lists weeks from Monday, ending with the current week', () => {
  const weeks = listRecentWeeks('2027-01-10', 2);
  expect([weeks[0][0], weeks[1][6]]).toEqual(['2026-12-28', '2027-01-10']);
});
