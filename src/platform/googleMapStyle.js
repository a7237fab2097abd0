import { mapColors } from '../theme/colors';

function createColorRule(featureType, elementType, color) {
  return { featureType, elementType, stylers: [{ color }] };
}

function createHideRule(featureType, elementType) {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

export const googleMapStyle = [
  createColorRule('all', 'geometry', mapColors.land),
  createColorRule('all', 'labels.text.fill', mapColors.label),
  createColorRule('all', 'labels.text.stroke', mapColors.land),
  createColorRule('poi.park', 'geometry', mapColors.park),
  createColorRule('water', 'geometry', mapColors.water),
  createColorRule('road', 'geometry', mapColors.minorRoad),
  createColorRule('road.arterial', 'geometry', mapColors.majorRoad),
  createColorRule('road.highway', 'geometry', mapColors.majorRoad),
  createHideRule('all', 'labels.icon'),
  createHideRule('poi', 'labels'),
  createHideRule('transit', 'all'),
];
