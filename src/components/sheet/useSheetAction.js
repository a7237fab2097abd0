import { useRef, useState } from 'react';

/**
 * The state of a sheet whose action leaves the screen. `closeSheet(action)` runs `action`
 * once the sheet has left the screen, since iOS cannot change screens beneath an open modal.
 */
export function useSheetAction({ isInitiallyOpen = false } = {}) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const actionRef = useRef(null);
  return {
    sheetProps: { isOpen, onClosed: () => actionRef.current?.() },
    openSheet: () => setIsOpen(true),
    closeSheet(action) {
      actionRef.current = action;
      setIsOpen(false);
    },
  };
}
