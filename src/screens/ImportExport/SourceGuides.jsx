import Compass from 'lucide-react-native/icons/compass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheet/Sheet';
import { spacing } from '../../theme/metrics';

const SOURCES = ['strava', 'garmin', 'apple', 'other'];

/** Where other apps keep their export. */
export function SourceGuides() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow
        icon={Compass}
        title={t('files.guides.title')}
        subtitle={t('files.guides.subtitle')}
        style={styles.row}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('files.guides.title')}
        onClose={closeSheet}
        footer={<Button title={t('common.done')} variant="secondary" onPress={closeSheet} />}
      >
        <View>
          {SOURCES.map((source, index) => (
            <ListRow
              key={source}
              title={t(`files.guides.${source}.name`)}
              subtitle={t(`files.guides.${source}.steps`)}
              hasDivider={index < SOURCES.length - 1}
              style={styles.guide}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.sm },
  guide: { paddingVertical: spacing.md },
});
