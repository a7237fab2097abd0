import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ActionSheet } from '../../components/sheet/ActionSheet';
import { useAccount } from '../../data/accountContext';
import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';

/**
 * The report and block menu of a screen about `user`, who is undefined while it loads. A block
 * removes the screen's content and leaves the screen, so draw `sheets` outside that content.
 */
export function useSafetyMenu(user, buttonVariant) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const actions = [
    { icon: Flag, title: t('safety.report.titles.user'), onPress: () => setSheetName('report') },
    {
      icon: Ban,
      title: t('safety.block.action', { name: user?.displayName }),
      isDestructive: true,
      onPress: () => setSheetName('block'),
    },
  ];

  const button = user && user.id !== userId && (
    <IconButton
      icon={Ellipsis}
      label={t('common.more')}
      variant={buttonVariant}
      onPress={() => setSheetName('menu')}
    />
  );
  const sheets = (
    <>
      <ActionSheet
        isOpen={sheetName === 'menu'}
        title={user?.displayName}
        actions={actions}
        onClose={closeSheet}
      />
      <ReportSheet
        subject={sheetName === 'report' && user ? { type: 'user', id: user.id } : null}
        onClose={closeSheet}
      />
      <BlockSheet
        user={sheetName === 'block' ? user : null}
        onClose={closeSheet}
        onBlocked={() => navigation.goBack()}
      />
    </>
  );
  return { button, sheets };
}
