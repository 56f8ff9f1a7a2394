import { countSegmentLines, sliceSegments } from './sliceSegments';

const SEGMENTS = [
  { text: 'Down to\nthe ', isChanged: false },
  { text: 'river', isChanged: true },
  { text: ' side\nand home', isChanged: false },
];

it('counts a line that spans several segments once', () => {
  expect(countSegmentLines(SEGMENTS)).toBe(3);
});

it('keeps every segment of the last included line', () => {
  expect(sliceSegments(SEGMENTS, 2)).toEqual([
    { text: 'Down to\nthe ', isChanged: false },
    { text: 'river', isChanged: true },
    { text: ' side', isChanged: false },
  ]);
});

it('drops the segments after lineCount lines', () => {
  expect(sliceSegments(SEGMENTS, 1)).toEqual([{ text: 'Down to', isChanged: false }]);
});

it('returns all the text if lineCount is the number of lines', () => {
  expect(sliceSegments(SEGMENTS, 3)).toEqual(SEGMENTS);
});
