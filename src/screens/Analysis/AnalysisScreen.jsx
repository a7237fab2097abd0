import { useMe } from '../../data/hooks/profile';
import { AnalysisPreview } from './AnalysisPreview';
import { AnalysisReport } from './AnalysisReport';

export function AnalysisScreen() {
  return useMe().premium ? <AnalysisReport /> : <AnalysisPreview />;
}
