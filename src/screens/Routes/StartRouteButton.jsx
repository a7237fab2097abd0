import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useRouteNavigation } from './useRouteNavigation';

export function StartRouteButton({ route, ...buttonProps }) {
  const { t } = useTranslation();
  const { startRoute } = useRouteNavigation();
  return (
    <IconButton
      icon={Play}
      isIconFilled
      label={t('routes.startNamed', { name: route.name })}
      onPress={() => startRoute(route)}
      {...buttonProps}
    />
  );
}
