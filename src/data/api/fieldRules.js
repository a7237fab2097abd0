import { i18n } from '../../i18n/i18n';
import fieldLimits from './fieldLimits.json';

/** react-hook-form rules for a text property, from the limits of its OpenAPI schema. */
export function getTextRules(schemaName, propertyName) {
  const { minLength = 0, maxLength = Infinity } = fieldLimits[schemaName][propertyName];
  return {
    validate(value) {
      // The server counts code points, and `String.length` counts UTF-16 units.
      const { length } = [...value.trim()];
      if (length === 0 && minLength > 0) return i18n.t('common.validation.required');
      if (length < minLength) return i18n.t('common.validation.minLength', { count: minLength });
      if (length > maxLength) return i18n.t('common.validation.maxLength', { count: maxLength });
      return true;
    },
  };
}

/** react-hook-form rules for a `DistanceField`, from the limits of its OpenAPI schema. */
export function getDistanceRules(schemaName, propertyName, { unitFormat, isRequired = true }) {
  const { minimum, maximum } = fieldLimits[schemaName][propertyName];
  return {
    validate(distanceM) {
      if (distanceM === null) return !isRequired || i18n.t('common.validation.required');
      if (Number.isNaN(distanceM)) return i18n.t('common.validation.number');
      if (distanceM >= minimum && distanceM <= maximum) return true;
      return i18n.t('common.validation.range', {
        minimum: unitFormat.formatShortDistance(minimum),
        maximum: unitFormat.formatShortDistance(maximum),
      });
    },
  };
}
