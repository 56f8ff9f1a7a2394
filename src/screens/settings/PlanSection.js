import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FeaturedCard } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Stack';
import { PLANS } from '../../constants/plans';
import { useAppStore } from '../../contexts/StoresContext';

export function PlanSection() {
  const navigation = useNavigation();
  const { name, summary } = PLANS[useAppStore('plan', (plan) => plan.tier)];
  return (
    <FeaturedCard>
      <Row gap="md">
        <Column isFlexible>
          <AppText variant="overline" color="accentText">
            Your plan
          </AppText>
          <AppText variant="title">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {summary}
          </AppText>
        </Column>
        <Button label="See plans" isCompact onPress={() => navigation.navigate('Plans')} />
      </Row>
    </FeaturedCard>
  );
}
