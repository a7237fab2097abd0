import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/sheet/Sheet';

/** Explains background location before the system asks. `onAnswered` follows either button. */
export function BackgroundLocationSheet({ permission, onAnswered, ...sheetProps }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('record.background.title')}
      message={t('record.background.message')}
      footer={
        <>
          <Button
            title={t('record.background.confirm')}
            onPress={() => permission.requestBackground().then(onAnswered)}
          />
          <Button title={t('record.background.decline')} variant="secondary" onPress={onAnswered} />
        </>
      }
      {...sheetProps}
    >
      <View>
        <ListRow
          icon={Route}
          title={t('record.background.pocketTitle')}
          subtitle={t('record.background.pocketMessage')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('record.background.scopeTitle')}
          subtitle={t('record.background.scopeMessage')}
        />
      </View>
    </Sheet>
  );
}
