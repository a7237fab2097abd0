import CalendarX from 'lucide-react-native/icons/calendar-x';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { Notice } from '../../components/state/Notice';
import { useAccountActions } from '../../data/hooks/account';
import { useMe } from '../../data/hooks/profile';
import { useRecorderState } from '../../data/hooks/recorder';
import { isRecorderActive } from '../../recording/recorderState';
import { spacing } from '../../theme/metrics';
import { AccountFormLayout } from '../Auth/AccountFormLayout';

const EFFECT_ICONS = { sessions: Trash, shares: EyeOff, crews: Users, events: CalendarX };

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { email, premium } = useMe();
  const { deleteAccount } = useAccountActions();
  const isRecording = useRecorderState(isRecorderActive);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <AccountFormLayout
      icon={UserX}
      iconColor="danger"
      headlineKey="auth.deletion.headline"
      message={t('auth.deletion.message')}
      action={
        <Button
          title={t('auth.deletion.submit')}
          variant="danger"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Card style={styles.card}>
        {Object.entries(EFFECT_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} color="danger" />}
            title={t(`auth.deletion.effects.${name}.title`)}
            subtitle={t(`auth.deletion.effects.${name}.subtitle`)}
          />
        ))}
      </Card>
      <Card style={styles.card}>
        <ListRow
          icon={Download}
          title={t('auth.deletion.export.title')}
          subtitle={t('auth.deletion.export.subtitle')}
          onPress={() => navigation.navigate('ImportExport')}
        />
      </Card>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('auth.deletion.sheet.title')}
        message={t('auth.deletion.sheet.message', { email })}
        confirmTitle={t('auth.deletion.sheet.confirm')}
        cancelTitle={t('auth.deletion.sheet.cancel')}
        onConfirm={deleteAccount}
        onClose={() => setIsConfirming(false)}
      >
        {premium && <Notice message={t('auth.deletion.sheet.premium')} />}
        {isRecording && <Notice message={t('auth.deletion.sheet.recording')} />}
      </ConfirmSheet>
    </AccountFormLayout>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: spacing.sm } });
