import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../components/form/EditorScreen';
import { Field } from '../../components/form/Field';
import { FormField } from '../../components/form/FormField';
import { useSubmit } from '../../components/form/useSubmit';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Notice } from '../../components/state/Notice';
import { getTextRules } from '../../data/api/fieldRules';
import { useCrewActions } from '../../data/hooks/crews';
import { CrewCard } from '../Crews/CrewCard';
import { CrewLoader } from '../Crews/CrewLoader';
import { ColorField, IconField } from './AppearanceFields';

const NEW_CREW = {
  name: '',
  description: '',
  isPublic: false,
  icon: 'users',
  color: 'cobalt',
  memberCount: 1,
};

function CrewForm({ crew }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createCrew, updateCrew } = useCrewActions(crew.id);
  const isNew = crew === NEW_CREW;
  const { name, description, isPublic, icon, color } = crew;
  const form = useForm({ defaultValues: { name, description, isPublic, icon, color } });
  const { control } = form;
  const draft = useWatch({ control });
  const submission = useSubmit(form, async (fields) => {
    if (isNew) {
      navigation.replace('CrewDetail', { crewId: (await createCrew(fields)).id });
    } else {
      await updateCrew(fields);
      navigation.goBack();
    }
  });

  return (
    <EditorScreen
      title={t(isNew ? 'crews.editor.newTitle' : 'crews.menu.edit')}
      submitTitle={t(isNew ? 'crews.create' : 'common.save')}
      control={control}
      submission={submission}
    >
      <CrewCard
        crew={{ ...crew, ...draft, name: draft.name.trim() || t('crews.editor.namePlaceholder') }}
      />
      <FormField
        control={control}
        name="name"
        rules={getTextRules('CrewInput', 'name')}
        label={t('crews.editor.name')}
        placeholder={t('crews.editor.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormField
        control={control}
        name="description"
        rules={getTextRules('CrewInput', 'description')}
        label={t('crews.editor.description')}
        placeholder={t('crews.editor.descriptionPlaceholder')}
        multiline
      />
      <Field
        label={t('crews.editor.access')}
        hint={t(draft.isPublic ? 'crews.editor.publicHint' : 'crews.editor.privateHint')}
      >
        <FormField
          as={SegmentedControl}
          control={control}
          name="isPublic"
          label={t('crews.editor.access')}
          options={[
            { value: false, title: t('crews.editor.private'), icon: Lock },
            { value: true, title: t('crews.editor.public'), icon: Globe },
          ]}
        />
      </Field>
      {draft.isPublic && !isPublic && !isNew && (
        <Notice message={t('crews.editor.becomingPublic')} />
      )}
      <FormField as={ColorField} control={control} name="color" />
      <FormField as={IconField} control={control} name="icon" />
    </EditorScreen>
  );
}

export function CrewEditorScreen({ route }) {
  const crewId = route.params?.crewId;
  if (!crewId) return <CrewForm crew={NEW_CREW} />;
  return <CrewLoader crewId={crewId}>{(crew) => <CrewForm crew={crew} />}</CrewLoader>;
}
