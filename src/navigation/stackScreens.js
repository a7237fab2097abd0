import { AchievementsScreen } from '../screens/Achievements/AchievementsScreen';
import { AnalysisScreen } from '../screens/Analysis/AnalysisScreen';
import { AthleteScreen } from '../screens/Athlete/AthleteScreen';
import { ForgotPasswordScreen } from '../screens/Auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../screens/Auth/ResetPasswordScreen';
import { BlockedUsersScreen } from '../screens/BlockedUsers/BlockedUsersScreen';
import { ChangePasswordScreen } from '../screens/ChangePassword/ChangePasswordScreen';
import { CrewComparisonScreen } from '../screens/CrewComparison/CrewComparisonScreen';
import { CrewDetailScreen } from '../screens/CrewDetail/CrewDetailScreen';
import { CrewEditorScreen } from '../screens/CrewEditor/CrewEditorScreen';
import { CrewMapScreen } from '../screens/CrewMap/CrewMapScreen';
import { CrewBansScreen } from '../screens/CrewMembers/CrewBansScreen';
import { CrewMembersScreen } from '../screens/CrewMembers/CrewMembersScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/EditProfile/EditProfileScreen';
import { EventDetailScreen } from '../screens/EventDetail/EventDetailScreen';
import { EventEditorScreen } from '../screens/EventEditor/EventEditorScreen';
import { GoalEditorScreen } from '../screens/GoalEditor/GoalEditorScreen';
import { ImportExportScreen } from '../screens/ImportExport/ImportExportScreen';
import { JoinCrewScreen } from '../screens/JoinCrew/JoinCrewScreen';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { PersonalBestsScreen } from '../screens/PersonalBests/PersonalBestsScreen';
import { PlanDetailScreen } from '../screens/PlanDetail/PlanDetailScreen';
import { PlanEditorScreen } from '../screens/PlanEditor/PlanEditorScreen';
import { PostScreen } from '../screens/Post/PostScreen';
import { PrivacyZoneScreen } from '../screens/PrivacyZone/PrivacyZoneScreen';
import { RecordScreen } from '../screens/Record/RecordScreen';
import { RouteDetailScreen } from '../screens/RouteDetail/RouteDetailScreen';
import { SessionSummaryScreen } from '../screens/SessionSummary/SessionSummaryScreen';
import { SharedSessionScreen } from '../screens/SharedSession/SharedSessionScreen';
import { UnsentChangesScreen } from '../screens/UnsentChanges/UnsentChangesScreen';

/**
 * The screens that cover the tab bar, by route name. `path` is the screen's deep link, and
 * `isModal` makes it rise from the bottom.
 */
export const stackScreens = {
  Achievements: { component: AchievementsScreen },
  Analysis: { component: AnalysisScreen },
  Athlete: { component: AthleteScreen },
  BlockedUsers: { component: BlockedUsersScreen },
  ChangePassword: { component: ChangePasswordScreen },
  CrewBans: { component: CrewBansScreen },
  CrewComparison: { component: CrewComparisonScreen },
  CrewDetail: { component: CrewDetailScreen, path: 'crews/:crewId' },
  CrewEditor: { component: CrewEditorScreen, isModal: true },
  CrewMap: { component: CrewMapScreen },
  CrewMembers: { component: CrewMembersScreen },
  DeleteAccount: { component: DeleteAccountScreen },
  EditProfile: { component: EditProfileScreen, isModal: true },
  EventDetail: { component: EventDetailScreen, path: 'events/:eventId' },
  EventEditor: { component: EventEditorScreen, isModal: true },
  ForgotPassword: { component: ForgotPasswordScreen },
  GoalEditor: { component: GoalEditorScreen, isModal: true },
  ImportExport: { component: ImportExportScreen },
  JoinCrew: { component: JoinCrewScreen, path: 'join/:inviteCode' },
  Notifications: { component: NotificationsScreen },
  Paywall: { component: PaywallScreen, isModal: true },
  PersonalBests: { component: PersonalBestsScreen },
  PlanDetail: { component: PlanDetailScreen, path: 'plans/:planId' },
  PlanEditor: { component: PlanEditorScreen, isModal: true },
  Post: { component: PostScreen, path: 'posts/:postId' },
  PrivacyZone: { component: PrivacyZoneScreen },
  Record: { component: RecordScreen, path: 'record', isModal: true },
  ResetPassword: { component: ResetPasswordScreen },
  RouteDetail: { component: RouteDetailScreen, path: 'routes/:routeId' },
  SessionSummary: { component: SessionSummaryScreen, path: 'sessions/:sessionId' },
  SharedSession: { component: SharedSessionScreen },
  UnsentChanges: { component: UnsentChangesScreen },
};
