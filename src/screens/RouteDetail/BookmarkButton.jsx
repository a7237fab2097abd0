import { useMutation } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { showErrorToast, showToast } from '../../components/state/toast';
import { useRouteActions } from '../../data/hooks/routes';
import { useRouteNavigation } from '../Routes/useRouteNavigation';

/** Saves or unsaves a route. `onUnsave` replaces the latter, for a route that it would delete. */
export function BookmarkButton({ route, onUnsave }) {
  const { t } = useTranslation();
  const { setSaved } = useRouteActions();
  const { openPaywall } = useRouteNavigation();
  const mutation = useMutation({
    mutationFn: (isSaved) => setSaved(route.id, isSaved),
    onSuccess: (_, isSaved) => showToast(t(isSaved ? 'routes.save.done' : 'routes.detail.unsaved')),
    onError: (error) =>
      error.code === 'route_limit_reached' ? openPaywall() : showErrorToast(error),
  });

  function handlePress() {
    if (route.saved && onUnsave) onUnsave();
    else mutation.mutate(!route.saved);
  }

  return (
    <IconButton
      icon={Bookmark}
      isIconFilled={route.saved}
      variant="overlay"
      label={t(route.saved ? 'routes.detail.unsave' : 'routes.save.action')}
      isDisabled={mutation.isPending}
      onPress={handlePress}
    />
  );
}
