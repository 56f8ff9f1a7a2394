import { useNavigation } from '@react-navigation/native';
import { KeySummary } from '../../components/music/KeySummary';
import { SongCover } from '../../components/music/SongCover';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Column, Row } from '../../components/ui/Stack';
import { sizes, spacingScale } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';

export function StudioHeader({ studio: { song, chart }, onEdit, onOpenSheet }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { isTablet } = useAppearance();
  const summary = <KeySummary chart={chart} capo={song.capo} />;
  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      accessibilityLabel="Song options"
      onPress={() => onOpenSheet('menu')}
    />
  );
  if (!isTablet) {
    return (
      <ScreenHeader title={song.title} subtitle={summary}>
        {menuButton}
      </ScreenHeader>
    );
  }
  return (
    <Row gap="md" style={styles.header}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel="Back"
        onPress={() => navigation.goBack()}
      />
      <SongCover title={song.title} size={sizes.button} />
      <Column isFlexible>
        <AppText role="heading" variant="largeTitle" numberOfLines={1}>
          {song.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
      </Column>
      <Button
        label="Timing"
        icon="timer-outline"
        variant="raised"
        isCompact
        onPress={() => navigation.navigate('Timing', { songId: song.id })}
      />
      <Button label="Edit" icon="create-outline" variant="raised" isCompact onPress={onEdit} />
      {menuButton}
    </Row>
  );
}

const createStyles = ({ colors }) => ({
  header: {
    padding: spacingScale.md,
    borderBottomWidth: sizes.outline,
    borderColor: colors.outline,
  },
});
