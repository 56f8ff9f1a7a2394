import { AppText } from '../../../components/ui/AppText';
import { CardRow } from '../../../components/ui/CardRow';
import { Icon } from '../../../components/ui/Icon';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Column, Row } from '../../../components/ui/Stack';
import { sizes } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';

const BRACKET_SPLIT_PATTERN = /(\[[^[\]]*\])/;
const KIND_OPTIONS = [
  { value: 'chords', icon: 'musical-notes', accessibilityLabel: 'Read as chords' },
  { value: 'lyrics', label: 'Aa', accessibilityLabel: 'Read as lyrics' },
];
const TEXT_PROPS_BY_KIND = {
  heading: { variant: 'overline', color: 'violet' },
  note: { variant: 'caption', color: 'textSecondary' },
  line: { variant: 'mono' },
};

function renderBrackets(text) {
  return text.split(BRACKET_SPLIT_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <AppText key={index} variant="mono" color="accentText">
        {part}
      </AppText>
    ),
  );
}

/** One row of listPreviewRows. Consecutive rows form one card. */
export function PreviewRow({ row: { kind, text, toggle }, isFirst, isLast, onSetKind }) {
  const styles = useStyles(createStyles);
  return (
    <CardRow testID="preview-row" gap="md" isFirst={isFirst} isLast={isLast}>
      <Column isFlexible gap="xs">
        <AppText {...TEXT_PROPS_BY_KIND[kind]}>
          {kind === 'line' ? renderBrackets(text) : text}
        </AppText>
        {toggle?.isUncertain && (
          <Row gap="xs">
            <Icon name="alert-circle" color="warning" size="sm" />
            <AppText variant="caption" color="warning">
              Is this a chord line?
            </AppText>
          </Row>
        )}
      </Column>
      {toggle && (
        <SegmentedControl
          accessibilityLabel="Line type"
          options={KIND_OPTIONS}
          value={toggle.kind}
          onChange={(nextKind) => onSetKind(toggle.lineIndex, nextKind)}
          style={styles.toggle}
        />
      )}
    </CardRow>
  );
}

const createStyles = ({ colors }) => ({
  toggle: { width: 2 * (sizes.touchTarget + sizes.outline), backgroundColor: colors.background },
});
