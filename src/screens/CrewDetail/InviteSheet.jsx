import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { getCrewAppearance } from '../../components/CrewEmblem';
import { Sheet } from '../../components/sheet/Sheet';
import { ErrorNotice } from '../../components/state/Notice';
import { Text } from '../../components/Text';
import { formatInviteCode, getInviteUrl } from '../../format/inviteCode';
import { usePlatform } from '../../platformContext';
import { spacing } from '../../theme/metrics';

export function InviteSheet({ crew, ...sheetProps }) {
  const { t } = useTranslation();
  const { share } = usePlatform();
  const { name, inviteCode } = crew;
  const code = formatInviteCode(inviteCode);
  const sharing = useMutation({
    mutationFn: () =>
      share.shareText(t('crews.invite.text', { name, code, url: getInviteUrl(inviteCode) })),
  });
  return (
    <Sheet
      title={t('crews.invite.title', { name })}
      message={t('crews.invite.message')}
      footer={
        <>
          <ErrorNotice error={sharing.error} />
          <Button icon={Share} title={t('crews.invite.share')} onPress={() => sharing.mutate()} />
        </>
      }
      {...sheetProps}
    >
      <Card tone="dark" gradient={getCrewAppearance(crew).gradient} style={styles.card}>
        <Text variant="overline">{t('crews.invite.code')}</Text>
        <Text selectable variant="stat" style={styles.code}>
          {code}
        </Text>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xxl },
  code: { letterSpacing: 2 },
});
