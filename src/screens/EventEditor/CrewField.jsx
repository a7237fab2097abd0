import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components/form/PickerField';
import { ActionSheet } from '../../components/sheet/ActionSheet';
import { useOwnCrews } from '../../data/hooks/crews';

/** One of the user's crews. `value` is its ID, or null for none. */
export function CrewField({ value, onChange, error }) {
  const { t } = useTranslation();
  const { data: crews = [] } = useOwnCrews();
  const [isOpen, setIsOpen] = useState(false);
  const options = [...crews, { id: null, name: t('events.editor.noCrew') }];
  return (
    <>
      <PickerField
        label={t('events.editor.crew')}
        icon={Users}
        valueText={crews.find(({ id }) => id === value)?.name}
        placeholder={t('events.editor.noCrew')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('events.editor.crew')}
        actions={options.map(({ id, name }) => ({
          title: name,
          isSelected: id === value,
          onPress: () => onChange(id),
        }))}
      />
    </>
  );
}
