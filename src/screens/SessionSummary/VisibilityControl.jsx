import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { useSessionActions } from '../../data/hooks/sessions';
import { spacing } from '../../theme/metrics';

const VISIBILITY_ICONS = { private: Lock, crew: Users, public: Globe };

export function VisibilityControl({ session }) {
  const { t } = useTranslation();
  const { updateSession } = useSessionActions();
  const options = Object.entries(VISIBILITY_ICONS).map(([value, icon]) => ({
    value,
    icon,
    title: t(`sessions.visibilities.${value}`),
  }));

  function changeVisibility(visibility) {
    updateSession(session.id, { visibility }).catch(showErrorToast);
  }

  return (
    <View style={styles.control}>
      <SegmentedControl
        label={t('summary.visibility.label')}
        options={options}
        value={session.visibility}
        onChange={changeVisibility}
      />
      <Text variant="caption" color="muted" align="center">
        {t(`summary.visibility.${session.visibility}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ control: { gap: spacing.sm, marginTop: spacing.sm } });
