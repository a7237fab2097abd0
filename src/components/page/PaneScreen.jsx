import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { SegmentedControl } from '../SegmentedControl';
import { Screen } from './Screen';

/** A tab that shows one of `panes` (components by name), chosen by its `pane` parameter. */
export function PaneScreen({ panes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  const paneNames = Object.keys(panes);
  const paneName = params?.pane ?? paneNames[0];
  const Pane = panes[paneName];
  return (
    <Screen>
      <SegmentedControl
        isCompact
        isTabList
        options={paneNames.map((name) => ({ value: name, title: t(`common.panes.${name}`) }))}
        value={paneName}
        onChange={(pane) => navigation.setParams({ pane })}
        style={styles.tabs}
      />
      {Pane && <Pane />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { alignSelf: 'flex-start', marginVertical: spacing.sm, marginHorizontal: spacing.page },
});
