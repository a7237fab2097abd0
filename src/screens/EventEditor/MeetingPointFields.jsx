import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/form/FormField';
import { SectionHeader } from '../../components/SectionHeader';
import { getTextRules } from '../../data/api/fieldRules';
import { MapPinField } from './MapPinField';

export function MeetingPointFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('events.editor.where')} />
      <FormField
        as={MapPinField}
        control={control}
        name="meetingPoint"
        rules={{ required: t('events.editor.pointRequired') }}
      />
      <FormField
        control={control}
        name="meetLabel"
        rules={getTextRules('EventCreate', 'meetLabel')}
        icon={MapPin}
        label={t('events.editor.meetLabel')}
        placeholder={t('events.editor.meetLabelPlaceholder')}
        returnKeyType="done"
      />
    </>
  );
}
