import { EditProfileScreen } from '../screens/EditProfile/EditProfileScreen';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen';
import { PersonalBestsScreen } from '../screens/PersonalBests/PersonalBestsScreen';
import { RecordScreen } from '../screens/Record/RecordScreen';
import { SessionSummaryScreen } from '../screens/SessionSummary/SessionSummaryScreen';
import { UnsentChangesScreen } from '../screens/UnsentChanges/UnsentChangesScreen';

/**
 * The screens that cover the tab bar, by route name. `path` is the screen's deep link, and
 * `isModal` makes it rise from the bottom.
 */
export const stackScreens = {
  EditProfile: { component: EditProfileScreen, isModal: true },
  Notifications: { component: NotificationsScreen },
  PersonalBests: { component: PersonalBestsScreen },
  Record: { component: RecordScreen, path: 'record', isModal: true },
  SessionSummary: { component: SessionSummaryScreen, path: 'sessions/:sessionId' },
  UnsentChanges: { component: UnsentChangesScreen },
};
