/** Returns the number of lines in `segments`, one side of a hunk of compareVersions. */
export const countSegmentLines = (segments) =>
  segments.reduce((lineCount, { text }) => lineCount + text.split('\n').length - 1, 1);

/** Returns the part of `segments` that holds their first `lineCount` lines. */
export function sliceSegments(segments, lineCount) {
  const slicedSegments = [];
  let remainingCount = lineCount;
  for (const segment of segments) {
    const lines = segment.text.split('\n');
    slicedSegments.push({ ...segment, text: lines.slice(0, remainingCount).join('\n') });
    if (lines.length > remainingCount) break;
    // The next segment continues this one's last line.
    remainingCount -= lines.length - 1;
  }
  return slicedSegments;
}
