import { useMemo } from 'react';
import { spacingScale, textStyles } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { createChartLayout } from '../../../lib/chart/layout/createChartLayout';
import { createStagePalette } from './chartPalette';

// The left margin holds the line marker and the highlight's inset; the right one only the inset.
const MARGIN_EM = { phone: 0.72, tablet: 1.1, right: 0.36 };
const LABEL_SCALE = 0.36;

function useLineProps(fontSize) {
  const appearance = useAppearance();
  return useMemo(() => {
    const marginWidth = Math.round(fontSize * MARGIN_EM[appearance.isTablet ? 'tablet' : 'phone']);
    const labelStyle = {
      marginLeft: marginWidth - spacingScale.lg,
      fontSize: Math.max(Math.round(fontSize * LABEL_SCALE), textStyles.caption.fontSize),
      lineHeight: textStyles.title.lineHeight,
    };
    return { palette: createStagePalette(appearance), marginWidth, labelStyle, isBold: true };
  }, [appearance, fontSize]);
}

/** Returns the `layout` of `chart` in the teleprompter, and the `lineProps` that draw its lines. */
export function usePrompterLayout(chart, { viewportWidth, fontSize, formatChord }) {
  const lineProps = useLineProps(fontSize);
  const width = viewportWidth - lineProps.marginWidth - fontSize * MARGIN_EM.right;
  const layout = useMemo(
    () => createChartLayout(chart, { width, fontSize, isBold: true, formatChord }),
    [chart, width, fontSize, formatChord],
  );
  return { layout, lineProps };
}
