import { format } from 'date-fns/format';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card, Divider } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Column, FLEXIBLE, Row } from '../../components/ui/Stack';
import { PLANS } from '../../constants/plans';
import { spacingScale } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { joinDetails } from '../../lib/format';
import { listBenefits } from '../../lib/plans/listBenefits';

export const formatPeriod = (period) => (period ? `a ${period}` : 'once');

function SelectionMark({ isSelected }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size="lg"
      color={isSelected ? 'accentText' : 'textMuted'}
    />
  );
}

function PaidUntil({ expiresAt }) {
  if (expiresAt === null) return null;
  return (
    <AppText variant="captionStrong" color="accentText">
      Paid until {format(expiresAt, 'd MMM yyyy')}
    </AppText>
  );
}

function PlanSummary({ tier, expiresAt }) {
  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {PLANS[tier].summary}
      </AppText>
      <PaidUntil expiresAt={expiresAt} />
    </>
  );
}

function PhoneContent({ tier, product, isCurrent, expiresAt, isSelected }) {
  return (
    <Row gap="md">
      <SelectionMark isSelected={isSelected} />
      <Column isFlexible gap="xs">
        <Row gap="sm" style={styles.wrapping}>
          <AppText variant="heading">{PLANS[tier].name}</AppText>
          {isCurrent && <Badge label="Your plan" />}
        </Row>
        <PlanSummary tier={tier} expiresAt={expiresAt} />
      </Column>
      {product && (
        <Column align="flex-end">
          <AppText variant="heading">{product.price}</AppText>
          <AppText variant="micro" color="textSecondary">
            {formatPeriod(product.period)}
          </AppText>
        </Column>
      )}
    </Row>
  );
}

// The price shares the line of the name, which leaves the summary the full width.
function CompactContent({ tier, product, isCurrent, expiresAt, isSelected }) {
  return (
    <Row gap="md">
      <SelectionMark isSelected={isSelected} />
      <Column isFlexible>
        <Row gap="sm" justify="space-between" style={styles.wrapping}>
          <AppText variant="heading">{PLANS[tier].name}</AppText>
          {isCurrent && <Badge label="Your plan" />}
          {!isCurrent && product && (
            <AppText variant="bodyStrong">
              {product.price}{' '}
              <AppText variant="micro" color="textSecondary">
                {formatPeriod(product.period)}
              </AppText>
            </AppText>
          )}
        </Row>
        <PlanSummary tier={tier} expiresAt={expiresAt} />
      </Column>
    </Row>
  );
}

function describePrice(tier, product) {
  if (product) return { price: product.price, period: formatPeriod(product.period) };
  return tier === 'free'
    ? { price: 'No cost', period: 'for good' }
    : { price: '–', period: 'no price yet' };
}

function TabletContent({ tier, product, isCurrent, expiresAt, isSelected }) {
  const { price, period } = describePrice(tier, product);
  return (
    <>
      <Row gap="sm">
        <Row isFlexible gap="sm" style={styles.wrapping}>
          <AppText variant="heading">{PLANS[tier].name}</AppText>
          {isCurrent && <Badge label="Your plan" />}
        </Row>
        <SelectionMark isSelected={isSelected} />
      </Row>
      <Column>
        <AppText variant="largeTitle">{price}</AppText>
        <AppText variant="caption" color="textSecondary">
          {period}
        </AppText>
      </Column>
      <Divider />
      {listBenefits(tier).map(({ label, isIncluded }) => (
        <Row key={label} gap="sm">
          <Icon
            name={isIncluded ? 'checkmark' : 'close'}
            size="sm"
            color={isIncluded ? 'success' : 'textMuted'}
          />
          <AppText variant="caption" color={isIncluded ? 'text' : 'textSecondary'} style={FLEXIBLE}>
            {label}
          </AppText>
        </Row>
      ))}
      <PaidUntil expiresAt={expiresAt} />
    </>
  );
}

/** One plan of the radio group: a row on a phone, and a column of its benefits on a tablet. */
export function PlanOption({ isCompact, onSelect, style, ...planProps }) {
  const { isTablet } = useAppearance();
  const { tier, product, isCurrent, isSelected } = planProps;
  const RowContent = isCompact ? CompactContent : PhoneContent;
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={PLANS[tier].name}
      accessibilityHint={joinDetails(
        isCurrent && 'Your plan',
        PLANS[tier].summary,
        product && `${product.price} ${formatPeriod(product.period)}`,
      )}
      isSelected={isSelected}
      onPress={onSelect}
      style={[isCompact && styles.compact, style]}
    >
      {isTablet ? <TabletContent {...planProps} /> : <RowContent {...planProps} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexWrap: 'wrap' },
  compact: { paddingHorizontal: spacingScale.md, paddingVertical: spacingScale.sm },
});
