import Globe from 'lucide-react-native/icons/globe';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/form/Field';
import { FormField } from '../../components/form/FormField';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CrewField } from './CrewField';
import { validateMaxAttendees } from './eventForm';

const VISIBILITY_ICONS = { public: Globe, crew: Users };

/** The visibility, crew and limit. A stored `event` keeps its crew. */
export function AudienceFields({ control, event }) {
  const { t } = useTranslation();
  const visibility = useWatch({ control, name: 'visibility' });
  const canChangeVisibility = !event || event.crewId !== null;

  function validateCrew(crewId, values) {
    return crewId !== null || values.visibility === 'public' || t('events.editor.crewRequired');
  }

  return (
    <>
      <SectionHeader title={t('events.editor.who')} />
      {canChangeVisibility && (
        <Field hint={t(`events.editor.visibilityHints.${visibility}`)}>
          <FormField
            as={SegmentedControl}
            control={control}
            name="visibility"
            rules={{ deps: ['crewId'] }}
            label={t('events.editor.visibility')}
            options={Object.entries(VISIBILITY_ICONS).map(([value, icon]) => ({
              value,
              icon,
              title: t(`events.editor.visibilities.${value}`),
            }))}
          />
        </Field>
      )}
      {!event && (
        <FormField
          as={CrewField}
          control={control}
          name="crewId"
          rules={{ validate: validateCrew }}
        />
      )}
      <FormField
        control={control}
        name="maxAttendees"
        rules={{ validate: (text) => validateMaxAttendees(text, event?.goingCount) }}
        icon={UserCheck}
        label={t('events.editor.maxAttendees')}
        placeholder={t('events.editor.noLimit')}
        inputMode="numeric"
        returnKeyType="done"
      />
    </>
  );
}
