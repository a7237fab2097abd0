import { PaneScreen } from '../../components/PaneScreen';
import { HistoryPane } from '../History/HistoryPane';

const PANES = { history: HistoryPane };

export function TrainingScreen() {
  return <PaneScreen panes={PANES} />;
}
