import { PaneScreen } from '../../components/PaneScreen';
import { CrewsPane } from '../Crews/CrewsPane';
import { EventsPane } from '../Events/EventsPane';

const PANES = { crews: CrewsPane, events: EventsPane };

export function ExploreScreen() {
  return <PaneScreen panes={PANES} />;
}
