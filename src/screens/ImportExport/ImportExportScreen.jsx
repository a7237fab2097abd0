import { Headline } from '../../components/Headline';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { ScrollContent } from '../../components/page/ScrollContent';
import { useFileImport } from '../../data/hooks/files';
import { ExportCard } from './ExportCard';
import { ImportCard } from './ImportCard';
import { ImportReport } from './ImportReport';
import { SourceGuides } from './SourceGuides';

export function ImportExportScreen() {
  const { phase } = useFileImport();
  if (phase !== 'idle') return <ImportReport />;
  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        <Headline i18nKey="files.headline" />
        <ImportCard />
        <SourceGuides />
        <ExportCard />
      </ScrollContent>
    </Screen>
  );
}
