import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useCrew } from '../../data/hooks/crews';
import { CrewFallbackScreen } from './CrewFallbackScreen';

/**
 * Calls `children` with the crew, or shows a screen that says why it cannot. With `isForMembers`,
 * cached content also disappears when the user is removed from a public crew.
 */
export function CrewLoader({ crewId, isForMembers = false, children }) {
  const { t } = useTranslation();
  const query = useCrew(crewId);
  const crew = query.data;
  if (crew && (crew.role || !isForMembers)) return children(crew);

  const refusal = crew !== undefined && {
    icon: Lock,
    title: t('crews.unavailable.title'),
    message: t('crews.unavailable.message'),
  };
  return <CrewFallbackScreen query={query} refusal={refusal} />;
}
