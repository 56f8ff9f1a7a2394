import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SongCover } from '../../../components/music/SongCover';
import { AppText } from '../../../components/ui/AppText';
import { FeaturedCard } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { Column } from '../../../components/ui/Stack';
import { maxFontScales, sizes, spacingScale } from '../../../constants/tokens';
import { useAppStore } from '../../../contexts/StoresContext';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { formatPercent } from '../../../lib/format';
import { findLatestPractice } from '../../../lib/library/songs';
import { formatLoop } from '../../../lib/playback/loops';

const COVER_SIZE = 72;

/** Offers the song that was practised last, with its loop and speed. */
export function KeepPractisingCard() {
  const navigation = useNavigation();
  const { isNarrow } = useWindowLayout();
  const songsById = useAppStore('songs', (state) => state.songsById);
  const practice = useAppStore('practice', (state) =>
    findLatestPractice(state.practiceBySongId, songsById),
  );
  if (!practice) return null;

  const { id: songId, title } = songsById.get(practice.id);
  return (
    <FeaturedCard style={styles.card}>
      {!isNarrow && <SongCover title={title} size={COVER_SIZE} />}
      <Column isFlexible>
        <AppText
          variant="overline"
          color="accentText"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          Keep practising
        </AppText>
        <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={maxFontScales.compact}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {practice.loop ? formatLoop(practice.loop) : 'Whole song'} at{' '}
          {formatPercent(practice.speed)}
        </AppText>
      </Column>
      <IconButton
        icon="play"
        variant="filled"
        diameter={sizes.button}
        accessibilityLabel={`Keep practising ${title}`}
        onPress={() => navigation.navigate('Studio', { songId })}
      />
    </FeaturedCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacingScale.md },
});
