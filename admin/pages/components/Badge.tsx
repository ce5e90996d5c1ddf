// A small label for a state, which never relies on its colour alone.
import { Icon } from './Icon';

interface BadgeProps {
  icon: string;
  label: string;
  tone?: 'solid' | 'gold' | 'quiet';
}

export function Badge({ icon, label, tone = 'quiet' }: BadgeProps) {
  return (
    <span className={`badge ${tone}`}>
      <Icon path={icon} />
      {label}
    </span>
  );
}
