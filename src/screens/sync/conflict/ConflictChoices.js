import { useWindowDimensions } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { FLEXIBLE, Row } from '../../../components/ui/Stack';
import { sizes } from '../../../constants/tokens';
import { VERSIONS } from './versions';

/** Calls `onChoose` with "original", "copy" or "both". */
export function ConflictChoices({ onChoose }) {
  const isSingleRow = useWindowDimensions().width >= sizes.contentWidth;
  const keepBothButton = (
    <Button label="Keep both" style={isSingleRow && FLEXIBLE} onPress={() => onChoose('both')} />
  );
  return (
    <>
      <Row gap="sm">
        {VERSIONS.map(({ key, letter }) => (
          <Button
            key={key}
            label={`Keep ${letter}`}
            accessibilityLabel={`Keep version ${letter}`}
            variant="raised"
            style={FLEXIBLE}
            onPress={() => onChoose(key)}
          />
        ))}
        {isSingleRow && keepBothButton}
      </Row>
      {!isSingleRow && keepBothButton}
    </>
  );
}
