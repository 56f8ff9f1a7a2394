import { format } from 'date-fns/format';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Stack';
import { PLANS } from '../../constants/plans';
import { joinDetails } from '../../lib/format';

export const formatPeriod = (period) => (period ? `a ${period}` : 'once');

export function PlanOption({ tier, product, isCurrent, expiresAt, isSelected, onSelect }) {
  const { name, summary } = PLANS[tier];
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={name}
      accessibilityHint={joinDetails(
        isCurrent && 'Your plan',
        summary,
        product && `${product.price} ${formatPeriod(product.period)}`,
      )}
      isSelected={isSelected}
      onPress={onSelect}
      style={styles.card}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size="lg"
        color={isSelected ? 'accentText' : 'textMuted'}
      />
      <Column isFlexible gap="xs">
        <Row gap="sm">
          <AppText variant="heading">{name}</AppText>
          {isCurrent && <Badge label="Your plan" />}
        </Row>
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
        {expiresAt !== null && (
          <AppText variant="captionStrong" color="accentText">
            Paid until {format(expiresAt, 'd MMM yyyy')}
          </AppText>
        )}
      </Column>
      {product && (
        <Column align="flex-end">
          <AppText variant="heading">{product.price}</AppText>
          <AppText variant="micro" color="textSecondary">
            {formatPeriod(product.period)}
          </AppText>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' } });
