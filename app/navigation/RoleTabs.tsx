import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { RoleChoiceScreen } from '@/app/auth/RoleChoiceScreen';
import { MessagesScreen } from '@/app/common/MessagesScreen';
import { ProfileScreen } from '@/app/common/ProfileScreen';
import { HomeScreen } from '@/app/customer/HomeScreen';
import { MyRequestsScreen } from '@/app/customer/MyRequestsScreen';
import { CatalogueEditorScreen } from '@/app/operator/CatalogueEditorScreen';
import { OperatorQueueScreen } from '@/app/operator/OperatorQueueScreen';
import { JobFeedScreen } from '@/app/worker/JobFeedScreen';
import { MyJobsScreen } from '@/app/worker/MyJobsScreen';
import { useActiveRole } from '@/hooks/useMe';
import { ROLE_TABS, type TabName, type TabParamList } from '@/lib/navigation';
import { RoleTabBar } from './RoleTabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_SCREENS: Record<TabName, ComponentType> = {
  Home: HomeScreen,
  MyRequests: MyRequestsScreen,
  JobFeed: JobFeedScreen,
  MyJobs: MyJobsScreen,
  OperatorQueue: OperatorQueueScreen,
  CatalogueEditor: CatalogueEditorScreen,
  Messages: MessagesScreen,
  Profile: ProfileScreen,
};

export function RoleTabs(): ReactNode {
  const role = useActiveRole();
  if (!role) return <RoleChoiceScreen />;
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <RoleTabBar {...tabBarProps} activeRole={role} />}
    >
      {ROLE_TABS[role].map((name) => (
        <Tab.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}
