import { PaneScreen } from '../../components/page/PaneScreen';
import { CrewsPane } from '../Crews/CrewsPane';
import { EventsPane } from '../Events/EventsPane';
import { RoutesPane } from '../Routes/RoutesPane';

const PANES = { crews: CrewsPane, events: EventsPane, routes: RoutesPane };

export function ExploreScreen() {
  return <PaneScreen panes={PANES} />;
}
