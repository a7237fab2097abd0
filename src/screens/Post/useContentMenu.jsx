import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/sheet/ActionSheet';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { useAccount } from '../../data/accountContext';
import { BlockSheet } from '../Safety/BlockSheet';
import { ReportSheet } from '../Safety/ReportSheet';

/**
 * The delete, report and block menu of posts or of comments. `openMenu(item)` keeps its identity
 * between renders. Draw `sheets` outside the item, which a deletion or a block unmounts.
 *
 * @param {{ type: 'post' | 'comment', canDelete: Function, onDelete: Function }} options
 */
export function useContentMenu({ type, canDelete, onDelete }) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const [{ item, sheetName }, setMenu] = useState({ item: null, sheetName: null });
  const openMenu = useCallback((opened) => setMenu({ item: opened, sheetName: 'menu' }), []);
  if (!item) return { openMenu, sheets: null };

  const showSheet = (name) => setMenu({ item, sheetName: name });
  const closeSheet = () => showSheet(null);
  const isOwn = item.userId === userId;
  const actions = [
    !isOwn && {
      icon: Flag,
      title: t(`safety.report.titles.${type}`),
      onPress: () => showSheet('report'),
    },
    canDelete(item) && {
      icon: Trash,
      title: t(`feed.deletion.${type}.action`),
      isDestructive: true,
      onPress: () => showSheet('delete'),
    },
    !isOwn && {
      icon: Ban,
      title: t('safety.block.action', { name: item.user.displayName }),
      isDestructive: true,
      onPress: () => showSheet('block'),
    },
  ];

  const sheets = (
    <>
      <ActionSheet
        isOpen={sheetName === 'menu'}
        title={t(`feed.menu.${type}.${isOwn ? 'own' : 'other'}`, { name: item.user.displayName })}
        actions={actions}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={sheetName === 'delete'}
        title={t(`feed.deletion.${type}.title`)}
        message={t(`feed.deletion.${type}.message`)}
        confirmTitle={t(`feed.deletion.${type}.confirm`)}
        onConfirm={() => onDelete(item)}
        onClose={closeSheet}
      />
      <ReportSheet
        subject={sheetName === 'report' ? { type, id: item.id } : null}
        onClose={closeSheet}
      />
      <BlockSheet user={sheetName === 'block' ? item.user : null} onClose={closeSheet} />
    </>
  );
  return { openMenu, sheets };
}
