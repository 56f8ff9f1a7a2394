import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { spacingScale } from '../../../constants/tokens';
import { clampNumber } from '../../../lib/numbers';
import { FLEXIBLE } from '../../ui/Stack';

const ANCHOR_SCREEN_RATIO = 0.3;

/**
 * Fills its parent and, once measured, shows `renderContent({ size, anchorY })`. `anchorY` is the
 * reading position, at `screenRatio` of the screen height, relative to the viewport.
 */
export function ChartViewport({ renderContent, screenRatio = ANCHOR_SCREEN_RATIO }) {
  const viewportRef = useRef(null);
  const [size, setSize] = useState(null);
  const [windowTop, setWindowTop] = useState(0);
  const screenHeight = useWindowDimensions().height;

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width === 0) return;
    setSize({ width: layout.width, height: layout.height });
    viewportRef.current.measureInWindow((_, y) => setWindowTop(y));
  }

  const anchorY =
    size && clampNumber(screenHeight * screenRatio - windowTop, spacingScale.md, size.height / 2);
  return (
    <View ref={viewportRef} testID="chart" onLayout={handleLayout} style={FLEXIBLE}>
      {size && renderContent({ size, anchorY })}
    </View>
  );
}
