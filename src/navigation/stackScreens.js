import { AthleteScreen } from '../screens/Athlete/AthleteScreen';
import { BlockedUsersScreen } from '../screens/BlockedUsers/BlockedUsersScreen';
import { EditProfileScreen } from '../screens/EditProfile/EditProfileScreen';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen';
import { PersonalBestsScreen } from '../screens/PersonalBests/PersonalBestsScreen';
import { PrivacyZoneScreen } from '../screens/PrivacyZone/PrivacyZoneScreen';
import { RecordScreen } from '../screens/Record/RecordScreen';
import { SessionSummaryScreen } from '../screens/SessionSummary/SessionSummaryScreen';
import { SharedSessionScreen } from '../screens/SharedSession/SharedSessionScreen';
import { UnsentChangesScreen } from '../screens/UnsentChanges/UnsentChangesScreen';

/**
 * The screens that cover the tab bar, by route name. `path` is the screen's deep link, and
 * `isModal` makes it rise from the bottom.
 */
export const stackScreens = {
  Athlete: { component: AthleteScreen },
  BlockedUsers: { component: BlockedUsersScreen },
  EditProfile: { component: EditProfileScreen, isModal: true },
  Notifications: { component: NotificationsScreen },
  PersonalBests: { component: PersonalBestsScreen },
  PrivacyZone: { component: PrivacyZoneScreen },
  Record: { component: RecordScreen, path: 'record', isModal: true },
  SessionSummary: { component: SessionSummaryScreen, path: 'sessions/:sessionId' },
  SharedSession: { component: SharedSessionScreen },
  UnsentChanges: { component: UnsentChangesScreen },
};
