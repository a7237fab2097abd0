import RouteIcon from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components/form/PickerField';
import { useRoute } from '../../data/hooks/routes';
import { getRouteName } from '../../format/routes';
import { RoutePickerSheet } from './RoutePickerSheet';

/**
 * A form control whose `value` is a route's ID or null. `onSelect` also receives a chosen route
 * itself, for filling in other fields, and `canSelect(route)` narrows the choice.
 */
export function RouteField({ value, onChange, onSelect, canSelect, ...fieldProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const query = useRoute(value);

  function selectRoute(route) {
    onChange(route?.id ?? null);
    if (route) onSelect?.(route);
  }

  return (
    <>
      <PickerField
        label={t('routes.picker.label')}
        icon={RouteIcon}
        valueText={value && getRouteName(query)}
        placeholder={t('routes.picker.none')}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <RoutePickerSheet
        isOpen={isOpen}
        routeId={value}
        canSelect={canSelect}
        onSelect={selectRoute}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
