import { AppText } from './ui/AppText';
import { FeaturedCard } from './ui/Card';
import { Column } from './ui/Stack';

/** The featured card that introduces the details of a SummaryLayout. `children` follow the text. */
export function SummaryCard({ label, title, subtitle, children }) {
  return (
    <FeaturedCard>
      <Column>
        <AppText variant="overline" color="accentText">
          {label}
        </AppText>
        <AppText variant="title" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </Column>
      {children}
    </FeaturedCard>
  );
}
