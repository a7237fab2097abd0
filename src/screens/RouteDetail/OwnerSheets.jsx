import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/sheet/ActionSheet';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { useRouteActions } from '../../data/hooks/routes';
import { RenameSheet } from './RenameSheet';

/** The owner's menu and the sheets that it leads to. `sheetName` is the open one, or null. */
export function OwnerSheets({ route, sheetName, onOpen, onClose, onDeleteStart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updateRoute, deleteRoute } = useRouteActions();

  function getMenuAction(name, icon) {
    return { icon, title: t(`routes.${name}.action`), onPress: () => onOpen(name) };
  }

  function getConfirmProps(name) {
    return {
      isOpen: sheetName === name,
      title: t(`routes.${name}.title`),
      message: t(`routes.${name}.message`),
      confirmTitle: t(`routes.${name}.action`),
      onClose,
    };
  }

  async function confirmDelete() {
    onDeleteStart();
    await deleteRoute(route.id);
  }

  return (
    <>
      <ActionSheet
        isOpen={sheetName === 'menu'}
        title={route.name}
        onClose={onClose}
        actions={[
          getMenuAction('rename', Pencil),
          route.isPublic ? getMenuAction('unpublish', Lock) : getMenuAction('publish', Globe),
          { ...getMenuAction('delete', Trash), isDestructive: true },
        ]}
      />
      <RenameSheet route={route} isOpen={sheetName === 'rename'} onClose={onClose} />
      <ConfirmSheet
        {...getConfirmProps('publish')}
        isDestructive={false}
        onConfirm={() => updateRoute(route.id, { isPublic: true })}
      />
      <ConfirmSheet
        {...getConfirmProps('unpublish')}
        onConfirm={() => updateRoute(route.id, { isPublic: false })}
      />
      <ConfirmSheet
        {...getConfirmProps('delete')}
        onConfirm={confirmDelete}
        onConfirmed={() => navigation.goBack()}
      />
    </>
  );
}
