import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { IconCircle } from '../../../components/ui/IconCircle';
import { alphaSuffixes, radii, sizes } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';

/** The number of a course lesson, or the icon of any other catalog `entry`, which may be undefined. */
export function LessonMark({ entry }) {
  const styles = useStyles(createStyles);
  if (entry?.source !== 'course') return <IconCircle name="create" color="violet" />;
  return (
    <View aria-hidden style={styles.circle}>
      <AppText variant="bodyStrong" color="accentText" allowFontScaling={false}>
        {entry.lesson.order}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  circle: {
    width: sizes.iconCircle,
    height: sizes.iconCircle,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentText + alphaSuffixes.tint,
  },
});
