import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheet/Sheet';
import { useRecorderState } from '../../../data/hooks/recorder';
import { isSessionEmpty } from '../../../recording/recorderState';
import { RecordedTotals } from '../RecordedTotals';

/** Confirms a finish, which cannot be undone. Dismissing the sheet means "keep going". */
export function FinishSheet({ onSave, onDiscard, onClose, ...sheetProps }) {
  const { t } = useTranslation();
  const state = useRecorderState();
  const isEmpty = isSessionEmpty(state);
  const mode = t(`record.modes.${state.mode}`);

  return (
    <Sheet
      title={t(isEmpty ? 'record.finishSheet.emptyTitle' : 'record.finishSheet.title', { mode })}
      message={t(isEmpty ? 'record.finishSheet.emptyMessage' : 'record.finishSheet.message')}
      onClose={onClose}
      footer={
        <>
          {isEmpty ? (
            <Button
              title={t('record.discard.confirm', { mode })}
              variant="danger"
              onPress={onDiscard}
            />
          ) : (
            <Button title={t('record.finishSheet.confirm')} onPress={onSave} />
          )}
          <Button title={t('record.finishSheet.cancel')} variant="secondary" onPress={onClose} />
        </>
      }
      {...sheetProps}
    >
      {!isEmpty && <RecordedTotals state={state} />}
    </Sheet>
  );
}
