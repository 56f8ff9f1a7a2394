import { getMonthStartId, listMonthWeeks } from './calendar';

it('starts each week on Monday', () => {
  expect(listMonthWeeks('2027-01-01')[0].indexOf('2027-01-01')).toBe(4);
});

it('lists every day of a month that spans six weeks', () => {
  expect(listMonthWeeks('2027-05-01').flat().filter(Boolean)).toHaveLength(31);
});

it('steps from the last day of January to February', () => {
  expect(getMonthStartId('2027-01-31', 1)).toBe('2027-02-01');
});
