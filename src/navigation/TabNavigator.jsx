import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ExploreScreen } from '../screens/Explore/ExploreScreen';
import { FeedScreen } from '../screens/Feed/FeedScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { TrainingScreen } from '../screens/Training/TrainingScreen';
import { renderInErrorBoundary } from './RootStack';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderInErrorBoundary}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Explore" component={ExploreScreen} />
      <Tabs.Screen name="Training" component={TrainingScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
