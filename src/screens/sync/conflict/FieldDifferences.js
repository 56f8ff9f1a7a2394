import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { CardList } from '../../../components/ui/Card';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { FLEXIBLE, Row } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';
import { VERSIONS } from './versions';

/** `fields` come from compareVersions. */
export function FieldDifferences({ fields }) {
  if (fields.length === 0) return null;
  return (
    <>
      <SectionLabel label="Details" />
      <CardList>
        {fields.map((field) => (
          <Row key={field.label} gap="sm" style={styles.row}>
            <AppText variant="caption" color="textSecondary" style={FLEXIBLE}>
              {field.label}
            </AppText>
            {VERSIONS.map(({ key, letter, color }) => (
              <Row key={key} gap="sm" isFlexible>
                <AppText variant="captionStrong" color={color}>
                  {letter}
                </AppText>
                <AppText variant="captionStrong" style={FLEXIBLE}>
                  {field[key]}
                </AppText>
              </Row>
            ))}
          </Row>
        ))}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacingScale.md } });
