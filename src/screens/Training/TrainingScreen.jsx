import { PaneScreen } from '../../components/PaneScreen';

const PANES = {};

export function TrainingScreen() {
  return <PaneScreen panes={PANES} />;
}
