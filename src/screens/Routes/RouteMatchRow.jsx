import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { showToast } from '../../components/state/toast';
import { useRouteActions } from '../../data/hooks/routes';
import { formatDuration, formatOrdinal } from '../../format/numbers';
import { joinDetails } from '../../format/text';
import { useZonePrompt } from '../PrivacyZone/useZonePrompt';
import { useRouteNavigation } from './useRouteNavigation';

/** Offers to post a match that beats the user's entry. Any other match opens its leaderboard. */
export function RouteMatchRow({ session, match: { route, timeS, isPosted } }) {
  const { t } = useTranslation();
  const { postEntry } = useRouteActions();
  const { openRoute } = useRouteNavigation();
  const zonePrompt = useZonePrompt();
  // The sheet's texts are fixed when it opens, because posting changes the values behind them.
  const [sheetTexts, setSheetTexts] = useState(null);
  const { name, ownTimeS } = route;
  const time = formatDuration(timeS);
  const canPost = ownTimeS === null || timeS < ownTimeS;

  function getTitle() {
    if (canPost) return t('routes.post.action');
    if (isPosted) return t('routes.post.posted');
    return t('routes.post.slower', { time: formatDuration(ownTimeS) });
  }

  function openSheet() {
    const isPublic = session.visibility === 'public';
    const sentences = [t(isPublic ? 'routes.post.message' : 'routes.post.privateMessage')];
    if (ownTimeS) sentences.unshift(t('routes.post.replaces', { time: formatDuration(ownTimeS) }));
    setSheetTexts({
      title: t('routes.post.title', { time, name }),
      message: sentences.join(' '),
      confirmTitle: t(isPublic ? 'routes.post.confirm' : 'routes.post.privateConfirm'),
    });
  }

  async function postTime() {
    const { ownEntry } = await postEntry(route.id, session.id);
    showToast(t('routes.post.done', { rank: formatOrdinal(ownEntry.rank), name }));
  }

  return (
    <>
      <ListRow
        icon={Trophy}
        title={getTitle()}
        subtitle={joinDetails(t('routes.post.matched', { name }), time)}
        hasDivider
        onPress={() => (canPost ? zonePrompt.confirmShare(openSheet) : openRoute(route.id))}
      />
      <ConfirmSheet
        isOpen={sheetTexts !== null}
        isDestructive={false}
        onConfirm={postTime}
        onClose={() => setSheetTexts(null)}
        {...sheetTexts}
      />
      {zonePrompt.sheet}
    </>
  );
}
