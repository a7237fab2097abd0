import { PaneScreen } from '../../components/page/PaneScreen';
import { GoalsPane } from '../Goals/GoalsPane';
import { HistoryPane } from '../History/HistoryPane';
import { PlannerPane } from '../Planner/PlannerPane';

const PANES = { history: HistoryPane, goals: GoalsPane, planner: PlannerPane };

export function TrainingScreen() {
  return <PaneScreen panes={PANES} />;
}
