import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radio from 'lucide-react-native/icons/radio';
import Scan from 'lucide-react-native/icons/scan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EdgeFade } from '../../components/Gradients';
import { IconButton } from '../../components/IconButton';
import { Screen, useContentInsets } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { ScrollContent } from '../../components/page/ScrollContent';
import { EmptyState } from '../../components/state/EmptyState';
import { QueryView } from '../../components/state/QueryView';
import { Skeleton } from '../../components/state/Skeleton';
import { useActiveCrewmates, usePresenceQuery } from '../../data/hooks/presence';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { CrewmateMap } from './CrewmateMap';
import { CrewmatePanel } from './CrewmatePanel';

function MapPlaceholder({ isAnyoneActive }) {
  const { t } = useTranslation();
  const reason = isAnyoneActive ? 'noPositions' : 'nobody';
  return (
    <ScrollContent>
      <QueryView query={usePresenceQuery()} skeleton={<Skeleton height={380} radius={radii.map} />}>
        {() => (
          <EmptyState
            icon={isAnyoneActive ? MapPinOff : Radio}
            title={t(`crews.presence.${reason}`)}
            message={t(`crews.presence.${reason}Message`)}
          />
        )}
      </QueryView>
    </ScrollContent>
  );
}

function LiveCrewmates({ crewId, userId }) {
  const { t } = useTranslation();
  const insets = useContentInsets();
  const [focus, setFocus] = useState({ userId });
  const crewmates = useActiveCrewmates(crewId);
  const locatedCrewmates = crewmates.filter(({ position }) => position);
  const hasMap = locatedCrewmates.length > 0;

  function selectCrewmate(selectedId) {
    setFocus({ userId: selectedId });
  }

  return (
    <>
      <View style={[styles.mapArea, { paddingTop: insets.top }]}>
        {hasMap && (
          <CrewmateMap crewmates={locatedCrewmates} focus={focus} onSelect={selectCrewmate} />
        )}
        <EdgeFade edge="top" color={colors.ink} height={insets.top + 90} />
        <ScreenHeader title={t('crews.presence.map')} buttonVariant={hasMap ? 'overlay' : 'fill'}>
          {hasMap && (
            <IconButton
              icon={Scan}
              variant="overlay"
              label={t('crews.presence.showEveryone')}
              onPress={() => selectCrewmate(null)}
            />
          )}
        </ScreenHeader>
        {!hasMap && <MapPlaceholder isAnyoneActive={crewmates.length > 0} />}
      </View>
      {crewmates.length > 0 && (
        <CrewmatePanel crewmates={crewmates} selectedId={focus.userId} onSelect={selectCrewmate} />
      )}
    </>
  );
}

/** The active members of `crewId`, or of all the user's crews. It opens on `userId` when given. */
export function CrewMapScreen({ route }) {
  return (
    <Screen tone="dark" isFullBleed>
      <LiveCrewmates {...route.params} />
    </Screen>
  );
}

const styles = StyleSheet.create({ mapArea: { flex: 1 } });
