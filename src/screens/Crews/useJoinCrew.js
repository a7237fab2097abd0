import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../components/state/toast';
import { usePlatform } from '../../platformContext';

/** A mutation over `joinCrew`, which resolves to the crew, that tells the user its outcome. */
export function useJoinCrew(joinCrew) {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  return useMutation({
    mutationFn: joinCrew,
    onError: showErrorToast,
    onSuccess({ name }) {
      haptics.trigger('success');
      showToast(t('crews.joined', { name }));
    },
  });
}
