import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useSubmit } from '../../components/form/useSubmit';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheet/Sheet';
import { useSheetAction } from '../../components/sheet/useSheetAction';
import { ErrorNotice } from '../../components/state/Notice';
import { showErrorToast, showToast } from '../../components/state/toast';
import { ToggleRow } from '../../components/ToggleRow';
import { useRouteActions } from '../../data/hooks/routes';
import { getSessionTitle } from '../../format/sessions';
import { useZonePrompt } from '../PrivacyZone/useZonePrompt';
import { RouteNameField } from './RouteNameField';
import { useRouteNavigation } from './useRouteNavigation';

/** Saves a session's line as a route, and opens that route (`savedRouteId`) afterward. */
export function SaveRouteRow({ session, savedRouteId }) {
  const { t } = useTranslation();
  const { createRoute, updateRoute } = useRouteActions();
  const { openRoute, openPaywall } = useRouteNavigation();
  const zonePrompt = useZonePrompt();
  const { sheetProps, openSheet, closeSheet } = useSheetAction();
  const [isPublic, setIsPublic] = useState(false);
  const form = useForm({ values: { name: getSessionTitle(session) } });

  // The route is private at first, so that backing out of the zone prompt still saves it.
  function handleSaved(route) {
    showToast(t('routes.save.done'));
    if (!isPublic) return;
    zonePrompt.confirmShare(() =>
      updateRoute(route.id, { isPublic }).then(
        () => showToast(t('routes.publish.done')),
        showErrorToast,
      ),
    );
  }

  const { submit, error, isSubmitting } = useSubmit(form, async ({ name }) => {
    try {
      const route = await createRoute({ name, sessionId: session.id });
      closeSheet(() => handleSaved(route));
    } catch (saveError) {
      if (saveError.code !== 'route_limit_reached') throw saveError;
      closeSheet(openPaywall);
    }
  });

  return (
    <>
      {savedRouteId ? (
        <ListRow
          icon={BookmarkCheck}
          title={t('routes.save.open')}
          subtitle={t('routes.save.openHint')}
          hasDivider
          onPress={() => openRoute(savedRouteId)}
        />
      ) : (
        <ListRow
          icon={Bookmark}
          title={t('routes.save.action')}
          subtitle={t(session.isLocal ? 'routes.save.awaitingUpload' : 'routes.save.hint')}
          isDisabled={session.isLocal}
          hasDivider
          onPress={openSheet}
        />
      )}
      <Sheet
        {...sheetProps}
        title={t('routes.save.action')}
        onClose={() => closeSheet(null)}
        footer={<Button title={t('common.save')} isLoading={isSubmitting} onPress={submit} />}
      >
        <RouteNameField control={form.control} />
        <ToggleRow
          icon={Globe}
          title={t('routes.save.public')}
          subtitle={t('routes.save.publicHint')}
          value={isPublic}
          onChange={setIsPublic}
        />
        <ErrorNotice error={error} />
      </Sheet>
      {zonePrompt.sheet}
    </>
  );
}
