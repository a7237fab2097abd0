import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { showErrorToast } from '../../components/state/toast';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useSessionActions } from '../../data/hooks/sessions';
import { spacing } from '../../theme/metrics';
import { useZonePrompt } from '../PrivacyZone/useZonePrompt';

const VISIBILITY_ICONS = { private: Lock, crew: Users, public: Globe };

export function VisibilityControl({ session }) {
  const { t } = useTranslation();
  const { updateSession } = useSessionActions();
  const navigation = useNavigation();
  const zonePrompt = useZonePrompt();
  const options = Object.entries(VISIBILITY_ICONS).map(([value, icon]) => ({
    value,
    icon,
    title: t(`sessions.visibilities.${value}`),
  }));

  function changeVisibility(visibility) {
    const saveVisibility = () => updateSession(session.id, { visibility }).catch(showErrorToast);
    if (session.visibility === 'private') zonePrompt.confirmShare(saveVisibility);
    else saveVisibility();
  }

  return (
    <View style={styles.control}>
      <SegmentedControl
        label={t('summary.visibility.label')}
        options={options}
        value={session.visibility}
        onChange={changeVisibility}
      />
      <Text variant="caption" color="muted" align="center" style={styles.caption}>
        {t(`summary.visibility.${session.visibility}`)}
      </Text>
      {!session.isLocal && (
        <TextButton
          icon={Eye}
          title={t('privacy.session.preview')}
          onPress={() => navigation.navigate('SharedSession', { sessionId: session.id })}
        />
      )}
      {zonePrompt.sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { marginTop: spacing.sm },
  caption: { marginTop: spacing.sm },
});
