// A row that opens another screen. Put several in one Card.
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Titled, type TitledProps } from './Titled';
import { useCramped } from './useTextScale';

interface LinkRowProps extends TitledProps {
  onPress(): void;
  badge?: string;
  testID?: string;
}

export function LinkRow({ onPress, badge, testID, ...head }: LinkRowProps) {
  const cramped = useCramped();
  return (
    <Tappable onPress={onPress} testID={testID}>
      <Titled {...head}>
        {badge ? <Badge text={badge} /> : null}
        {!cramped && <Icon name="chevron-right" />}
      </Titled>
    </Tappable>
  );
}
