import { StyleSheet } from 'react-native';
import { radii, sizes } from '../../constants/tokens';
import { formatAccidentals } from '../../lib/music/notes';
import { Badge } from '../ui/Badge';

export function KeyBadge({ musicalKey }) {
  return <Badge label={formatAccidentals(musicalKey)} color="accentText" style={styles.badge} />;
}

const styles = StyleSheet.create({
  badge: { minWidth: sizes.iconCircle, borderRadius: radii.badge },
});
