import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { SPORT_ICONS, SportPicker } from '../../components/SportPicker';
import { useSessionActions } from '../../data/hooks/sessions';

export function SportRow({ session }) {
  const { t } = useTranslation();
  const { changeSport } = useSessionActions();
  const [isOpen, setIsOpen] = useState(false);
  const [sport, setSport] = useState(session.sport);

  function openSheet() {
    setSport(session.sport);
    setIsOpen(true);
  }

  return (
    <>
      <ListRow
        icon={SPORT_ICONS[session.sport]}
        title={t('summary.sport.title')}
        subtitle={t(`summary.sport.current.${session.sport}`)}
        hasDivider
        onPress={openSheet}
      />
      <ConfirmSheet
        isOpen={isOpen}
        title={t('summary.sport.title')}
        message={t('summary.sport.message')}
        confirmTitle={t('common.save')}
        isDestructive={false}
        isConfirmDisabled={sport === session.sport}
        onConfirm={() => changeSport(session, sport)}
        onClose={() => setIsOpen(false)}
      >
        <SportPicker value={sport} onChange={setSport} />
      </ConfirmSheet>
    </>
  );
}
