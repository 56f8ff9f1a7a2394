// Runs in the page. React reports each commit to this hook, also in a production build.
function installCommitRecorder() {
  const PERFORMED_WORK_FLAG = 1;
  const isChartLine = ({ memoizedProps: props }) =>
    Boolean(props?.block && 'showsBarNumbers' in props && !props.row);

  // Returns the indexes of the chart lines that rendered or mounted in this commit.
  function collectRenderedLines(fiber, lineIndexes) {
    if (isChartLine(fiber) && (!fiber.alternate || fiber.flags & PERFORMED_WORK_FLAG))
      lineIndexes.add(fiber.memoizedProps.block.lineIndex);
    if (fiber.child === fiber.alternate?.child) return lineIndexes;
    for (let child = fiber.child; child; child = child.sibling)
      collectRenderedLines(child, lineIndexes);
    return lineIndexes;
  }

  globalThis.recordedCommits = [];
  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_, root) {
      globalThis.recordedCommits.push({
        timeMs: performance.now(),
        lineCount: collectRenderedLines(root.current, new Set()).size,
      });
    },
  };
}

/** Call before launch. Returns a function that takes the `{ timeMs, lineCount }` commits so far. */
export async function recordCommits(page) {
  await page.addInitScript(installCommitRecorder);
  return () => page.evaluate(() => globalThis.recordedCommits.splice(0));
}
