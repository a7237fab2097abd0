import { useUnitFormat } from '../format/useUnitFormat';
import { Medal } from './Medal';

const RECORD_MEDAL = { shape: 'shield', metal: 'gold' };
const CATEGORY_MEDALS = {
  distance: { shape: 'hexagon', metal: 'cobalt' },
  speed: { shape: 'shield', metal: 'violet' },
  consistency: { shape: 'circle', metal: 'graphite' },
  crews: { shape: 'rosette', metal: 'emerald' },
};

/** The `shape` and `metal` of a badge's medal. */
export function getMedalStyle(badge) {
  const style = (!badge.isRecord && CATEGORY_MEDALS[badge.category]) || RECORD_MEDAL;
  return badge.earnedAt ? style : { ...style, metal: 'locked' };
}

/** @param {{ badge: import('../data/hooks/badges').Badge, size: number }} props */
export function BadgeMedal({ badge, size }) {
  const { unitLengthM, distanceUnit } = useUnitFormat();
  const wholeUnitCount = Math.floor(badge.value / unitLengthM);
  const text = badge.inscription || String(wholeUnitCount || distanceUnit);
  return <Medal text={text} size={size} {...getMedalStyle(badge)} />;
}
