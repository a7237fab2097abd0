import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/sheet/ActionSheet';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { useEventActions } from '../../data/hooks/events';
import { ReportSheet } from '../Safety/ReportSheet';

/** The menu of the actions named by `listMenuActions`, with the sheets that they open. */
export function EventMenu({ event, actionNames, isOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cancelEvent } = useEventActions();
  const [chosenName, setChosenName] = useState(null);
  const includesLaterWeeks = chosenName === 'cancelSeries';
  const rowPropsByName = {
    edit: {
      icon: Pencil,
      onPress: () => navigation.navigate('EventEditor', { eventId: event.id }),
    },
    cancel: { icon: CalendarX, isDestructive: true },
    cancelWeek: { icon: CalendarX, isDestructive: true },
    cancelSeries: { icon: CalendarOff, isDestructive: true },
    report: { icon: Flag },
  };

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={event.title}
        actions={actionNames.map((name) => ({
          title: t(`events.menu.${name}`),
          onPress: () => setChosenName(name),
          ...rowPropsByName[name],
        }))}
      />
      <ConfirmSheet
        isOpen={Boolean(rowPropsByName[chosenName]?.isDestructive)}
        onClose={() => setChosenName(null)}
        title={t(`events.cancellation.${includesLaterWeeks ? 'seriesTitle' : 'title'}`)}
        message={t('events.cancellation.message')}
        confirmTitle={t('events.cancellation.confirm')}
        cancelTitle={t('events.cancellation.keep')}
        onConfirm={() => cancelEvent(event.id, { includesLaterWeeks })}
      />
      <ReportSheet
        subject={chosenName === 'report' ? { type: 'event', id: event.id } : null}
        onClose={() => setChosenName(null)}
      />
    </>
  );
}
