// A number in an eight-pointed star, as in the app's lists.
import { formatNumber } from '@deaf-quran/core/text/format';

import { useLanguage } from '../../state/language';

const POINTS = Array.from({ length: 16 }, (_, corner) => {
  const radius = corner % 2 === 0 ? 23 : 17.6;
  const angle = (corner * Math.PI) / 8;
  return `${24 + radius * Math.sin(angle)},${24 + radius * Math.cos(angle)}`;
}).join(' ');

export function StarNumber({ value }: { value: number }) {
  return (
    <span className="star">
      <svg viewBox="0 0 48 48" aria-hidden="true">
        <polygon points={POINTS} />
      </svg>
      <span>{formatNumber(value, useLanguage())}</span>
    </span>
  );
}
