import { PaneScreen } from '../../components/PaneScreen';
import { CrewsPane } from '../Crews/CrewsPane';

const PANES = { crews: CrewsPane };

export function ExploreScreen() {
  return <PaneScreen panes={PANES} />;
}
