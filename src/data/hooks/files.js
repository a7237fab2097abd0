import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccount } from '../accountContext';
import { exportArchive, exportGpx } from '../files/fileExport';

const ARCHIVE_MUTATION_KEY = ['exportArchive'];

/** The state and actions of the account's import. `chooseFiles` opens the picker and starts it. */
export function useFileImport() {
  const { fileImport, platform } = useAccount();
  const { store, start, ...actions } = fileImport;
  const chooseFiles = async () => start(await platform.documentPicker.pickFiles());
  return { ...useStore(store), ...actions, chooseFiles };
}

/** A mutation that takes the subject of `exportGpx`. */
export function useGpxExport() {
  const account = useAccount();
  return useMutation({ mutationFn: (subject) => exportGpx(account, subject) });
}

/** `isPending` also covers a download that was started on an earlier visit to the screen. */
export function useArchiveExport({ onError }) {
  const account = useAccount();
  const mutationKey = ARCHIVE_MUTATION_KEY;
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: () => exportArchive(account),
    onError,
  });
  return { startExport: () => mutate(), isPending: useIsMutating({ mutationKey }) > 0 };
}
