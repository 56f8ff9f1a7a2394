import { EmptyView } from '../../../components/ui/EmptyView';

/** `noun` is the plural of what was searched. */
export function NoMatchView({ noun, onClear }) {
  return (
    <EmptyView
      icon="search"
      title={`No ${noun} match`}
      message="Check the spelling, or try fewer letters."
      action={{ label: `Show all ${noun}`, onPress: onClear }}
    />
  );
}
