import { useMutation } from '@tanstack/react-query';
import { usePlatform } from '../../platformContext';

/** Asks for the permission and passes one exact fix to `onLocated`. */
export function useLocateAction(onLocated) {
  const { location } = usePlatform();
  const mutation = useMutation({
    async mutationFn() {
      const { foreground } = await location.requestForegroundPermission();
      return foreground === 'granted' ? location.getCurrentFix() : null;
    },
  });
  return {
    locateUser: () => mutation.mutate(undefined, { onSuccess: (fix) => fix && onLocated(fix) }),
    /** Also ignores the fix of a request that is still pending. */
    resetStatus: mutation.reset,
    isLocating: mutation.isPending,
    isDenied: mutation.data === null,
    isUnavailable: mutation.isError,
  };
}
