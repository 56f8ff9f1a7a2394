import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../../components/ui/AppText';
import { FeaturedCard } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Column, Row } from '../../../components/ui/Stack';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { IconCard } from '../common/IconCard';
import { RichText } from '../common/RichText';
import { SplitBody } from '../common/SplitBody';
import { Figure } from '../figures/Figure';
import { useLessonAudio } from '../hooks/useLessonAudio';

function ClosingTask({ text, passScore }) {
  const navigation = useNavigation();
  return (
    <Column gap="md">
      <FeaturedCard>
        <Row gap="md">
          <IconCircle name="musical-notes" />
          <Column isFlexible>
            <AppText variant="heading">Your turn</AppText>
            <AppText variant="caption" color="textSecondary">
              Not scored. Take your time.
            </AppText>
          </Column>
        </Row>
        <RichText text={text} />
      </FeaturedCard>
      <IconCard
        icon="pulse"
        color="accentSecondaryText"
        overline="Before you play"
        title="Tune your guitar"
        onPress={() => navigation.navigate('Tuner')}
      />
      <AppText
        variant="caption"
        color="textSecondary"
        align="center"
      >{`The questions come next. The pass mark is ${passScore}%.`}</AppText>
    </Column>
  );
}

/** One of listLessonPages. */
export function LessonPage({ page, overline, passScore, footer }) {
  const player = useLessonAudio();
  const isShort = useIsShortWindow();
  const lead = (
    <Column gap="sm">
      <Column gap="xs">
        <AppText variant="overline" color="accentText" numberOfLines={1}>
          {overline}
        </AppText>
        <AppText role="heading" variant={isShort ? 'title' : 'largeTitle'}>
          {page.title}
        </AppText>
      </Column>
      {!page.isTask && <RichText text={page.text} />}
    </Column>
  );
  return (
    <SplitBody lead={lead} footer={footer}>
      {page.isTask ? (
        <ClosingTask text={page.text} passScore={passScore} />
      ) : (
        page.figure && <Figure figure={page.figure} player={player} />
      )}
    </SplitBody>
  );
}
