import { PaneScreen } from '../../components/PaneScreen';

const PANES = {};

export function ExploreScreen() {
  return <PaneScreen panes={PANES} />;
}
