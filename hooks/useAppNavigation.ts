import type { Role } from '@jianglin/contract';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { ROLE_TABS, type StackParamList, type TabName } from '@/lib/navigation';
import { useSessionStore } from '@/providers/SessionProvider';

type AppNavigation = NativeStackNavigationProp<StackParamList>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Goes back, or to the first screen when a link opened this one with nothing under it. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.canGoBack()) return navigation.goBack();
    const [name = 'Tabs'] = navigation.getState().routeNames;
    navigation.reset({ routes: [{ name }] });
  };
}

/** Closes every stacked screen and shows a tab of the active role. */
export function useOpenTab(): (tabName: TabName) => void {
  const navigation = useAppNavigation();
  return (tabName) => navigation.navigate('Tabs', { screen: tabName }, { pop: true });
}

/** Activates one of the user's roles and shows its first tab. */
export function useSwitchRole(): (role: Role) => void {
  const { updateSession } = useSessionStore();
  const openTab = useOpenTab();
  return (role) => {
    updateSession({ preferredRole: role });
    openTab(ROLE_TABS[role][0]);
  };
}
