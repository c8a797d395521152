import { DefaultTheme, NavigationContainer, type Route } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { clearInitialURL } from 'expo-linking';
import { Fragment, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeScreen } from '@/app/auth/CodeScreen';
import { IntroductionScreen } from '@/app/auth/IntroductionScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';
import { AboutScreen } from '@/app/common/AboutScreen';
import { BlockedUsersScreen } from '@/app/common/BlockedUsersScreen';
import { ChatScreen } from '@/app/common/ChatScreen';
import { EditProfileScreen } from '@/app/common/EditProfileScreen';
import { LegalScreen } from '@/app/common/LegalScreen';
import { NotificationSettingsScreen } from '@/app/common/NotificationSettingsScreen';
import { NotificationsScreen } from '@/app/common/NotificationsScreen';
import { OrderDetailScreen } from '@/app/common/OrderDetailScreen';
import { ReportScreen } from '@/app/common/ReportScreen';
import { ReviewScreen } from '@/app/common/ReviewScreen';
import { SupportScreen } from '@/app/common/SupportScreen';
import { AddressesScreen } from '@/app/customer/AddressesScreen';
import { PostRequestScreen } from '@/app/customer/PostRequestScreen';
import { RequestDetailScreen } from '@/app/customer/RequestDetailScreen';
import { TradeGroupScreen } from '@/app/customer/TradeGroupScreen';
import { CertificateCaseScreen } from '@/app/operator/CertificateCaseScreen';
import { FlagCaseScreen } from '@/app/operator/FlagCaseScreen';
import { LookupScreen } from '@/app/operator/LookupScreen';
import { OrderCaseScreen } from '@/app/operator/OrderCaseScreen';
import { WorkerCaseScreen } from '@/app/operator/WorkerCaseScreen';
import { CertificatesScreen } from '@/app/worker/CertificatesScreen';
import { JobDetailScreen } from '@/app/worker/JobDetailScreen';
import { WorkerDetailScreen } from '@/app/worker/WorkerDetailScreen';
import { WorkerOnboardingScreen } from '@/app/worker/WorkerOnboardingScreen';
import { usePushMessages } from '@/hooks/usePushMessages';
import { useSessionSync } from '@/hooks/useSessionSync';
import type { StackParamList } from '@/lib/navigation';
import { colors } from '@/lib/theme';
import { usePreferences } from '@/providers/PreferencesProvider';
import { useSessionState } from '@/providers/SessionProvider';
import { linking } from './linking';
import { RoleTabs } from './RoleTabs';

const Stack = createNativeStackNavigator<StackParamList>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.sage, background: colors.white },
};

const SIGN_IN_SCREENS = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
  </>
);

const USER_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={RoleTabs} />
    <Stack.Screen name="TradeGroup" component={TradeGroupScreen} />
    <Stack.Screen name="PostRequest" component={PostRequestScreen} />
    <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
    <Stack.Screen name="Addresses" component={AddressesScreen} />
    <Stack.Screen name="JobDetail" component={JobDetailScreen} />
    <Stack.Screen name="WorkerOnboarding" component={WorkerOnboardingScreen} />
    <Stack.Screen name="WorkerDetail" component={WorkerDetailScreen} />
    <Stack.Screen name="Certificates" component={CertificatesScreen} />
    <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
    <Stack.Screen name="Review" component={ReviewScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen name="Chat" component={ChatScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="Support" component={SupportScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);

const OPERATOR_SCREENS = (
  <>
    <Stack.Screen name="WorkerCase" component={WorkerCaseScreen} />
    <Stack.Screen name="OrderCase" component={OrderCaseScreen} />
    <Stack.Screen name="CertificateCase" component={CertificateCaseScreen} />
    <Stack.Screen name="FlagCase" component={FlagCaseScreen} />
    <Stack.Screen name="Lookup" component={LookupScreen} />
  </>
);

/**
 * Navigating to the current screen with other params, as from one chat to another, reuses its
 * route. This key remounts the screen, so that no typed text carries over to the other record.
 */
function getScreenKey({ name, params }: Route<string>): string {
  return name === 'Tabs' ? name : JSON.stringify(params ?? {});
}

function SessionEffects(): ReactNode {
  useSessionSync();
  usePushMessages();
  // A link that this session has opened must not open again for the next one.
  useEffect(() => clearInitialURL, []);
  return null;
}

export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const { hasConsented } = usePreferences();
  const { session } = useSessionState();
  const user = hasConsented ? session?.user : undefined;
  return (
    <NavigationContainer
      theme={THEME}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      {user && <SessionEffects />}
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <Fragment key={getScreenKey(route)}>{children}</Fragment>
        )}
      >
        {!hasConsented && <Stack.Screen name="Introduction" component={IntroductionScreen} />}
        {hasConsented && (user ? USER_SCREENS : SIGN_IN_SCREENS)}
        {user?.roles.includes('operator') && OPERATOR_SCREENS}
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
