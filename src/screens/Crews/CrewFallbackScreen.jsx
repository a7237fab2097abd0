import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { ScrollContent } from '../../components/page/ScrollContent';
import { EmptyState } from '../../components/state/EmptyState';
import { QueryView } from '../../components/state/QueryView';
import { Skeleton } from '../../components/state/Skeleton';
import { radii } from '../../theme/metrics';

/** The screen while there is no crew to show: a `refusal` (`EmptyState` props), or `query`'s state. */
export function CrewFallbackScreen({ query, refusal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const skeleton = (
    <>
      <Skeleton height={160} radius={radii.card} />
      <Skeleton height={26} width="45%" />
      <Skeleton count={5} height={60} />
    </>
  );

  function openCrewsPane() {
    navigation.navigate('Tabs', { screen: 'Explore', params: { pane: 'crews' } }, { pop: true });
  }

  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        {refusal ? (
          <EmptyState
            {...refusal}
            action={{ title: t('crews.findCrew'), onPress: openCrewsPane }}
          />
        ) : (
          <QueryView query={query} skeleton={skeleton} />
        )}
      </ScrollContent>
    </Screen>
  );
}
