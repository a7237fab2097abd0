import { EditProfileScreen } from '../screens/EditProfile/EditProfileScreen';
import { RecordScreen } from '../screens/Record/RecordScreen';
import { UnsentChangesScreen } from '../screens/UnsentChanges/UnsentChangesScreen';

/**
 * The screens that cover the tab bar, by route name. `path` is the screen's deep link, and
 * `isModal` makes it rise from the bottom.
 */
export const stackScreens = {
  EditProfile: { component: EditProfileScreen, isModal: true },
  Record: { component: RecordScreen, path: 'record', isModal: true },
  UnsentChanges: { component: UnsentChangesScreen },
};
