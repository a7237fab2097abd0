import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { Tag } from '../Tag';

/** `5K best`, or `3 bests` for several `efforts`. Draws nothing for none. */
export function BestTag({ efforts }) {
  const { t } = useTranslation();
  if (efforts.length === 0) return null;
  const title =
    efforts.length === 1
      ? t(`sessions.bestTags.${efforts[0].distanceKey}`)
      : t('sessions.bestCount', { count: efforts.length });
  return <Tag title={title} icon={Trophy} color="best" />;
}
