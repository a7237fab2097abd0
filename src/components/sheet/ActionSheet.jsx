import Check from 'lucide-react-native/icons/check';
import { useRef } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../theme/tone';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

/**
 * A menu. Each of `actions` is `ListRow` props plus `isSelected`; falsy entries are skipped. The
 * chosen action runs after the sheet has closed, so it may open another sheet.
 */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  const palette = usePalette();
  const chosenActionRef = useRef(null);

  function runChosenAction() {
    chosenActionRef.current?.();
    chosenActionRef.current = null;
  }

  return (
    <Sheet onClose={onClose} onClosed={runChosenAction} {...sheetProps}>
      <View>
        {actions.filter(Boolean).map(({ onPress, isSelected, ...rowProps }, index) => (
          <ListRow
            key={index}
            aria-selected={isSelected}
            hasChevron={false}
            trailing={isSelected && <Check size={20} color={palette.accent} />}
            onPress={() => {
              chosenActionRef.current = onPress;
              onClose();
            }}
            {...rowProps}
          />
        ))}
      </View>
    </Sheet>
  );
}
