import { useNavigation } from '@react-navigation/native';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { ShortcutCard } from '../../../components/ui/ShortcutCard';
import { Column, Row } from '../../../components/ui/Stack';

export function StageShortcuts() {
  const navigation = useNavigation();
  return (
    <Column gap="md">
      <SectionLabel label="Before you play" />
      <Row gap="md" align="stretch">
        <ShortcutCard
          icon="speedometer"
          color="accentSecondaryText"
          title="Tuner"
          subtitle="Check every string"
          onPress={() => navigation.navigate('Tuner')}
        />
        <ShortcutCard
          icon="contrast"
          color="warning"
          title="Stage display"
          subtitle="Size, theme, pedals"
          onPress={() => navigation.navigate('StageDisplay')}
        />
      </Row>
    </Column>
  );
}
