import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { selectLocation } from '../../data/preferences/preferences-slice';
import { selectAccount, selectIsSignedIn } from '../../data/session/session-slice';
import { useAppSelector } from '../hooks/use-store';
import { ConfirmEmailScreen } from '../screens/auth/ConfirmEmailScreen';
import { EmailRegistrationScreen } from '../screens/auth/EmailRegistrationScreen';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SmsCodeScreen } from '../screens/auth/SmsCodeScreen';
import { SmsRegistrationScreen } from '../screens/auth/SmsRegistrationScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { ListingDetailScreen } from '../screens/listing-detail/ListingDetailScreen';
import { ListingFormScreen } from '../screens/listing-form/ListingFormScreen';
import { MyListingsScreen } from '../screens/my-listings/MyListingsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { OnboardingLanguageScreen } from '../screens/onboarding/OnboardingLanguageScreen';
import { OnboardingLocationScreen } from '../screens/onboarding/OnboardingLocationScreen';
import { OnboardingWilayaScreen } from '../screens/onboarding/OnboardingWilayaScreen';
import { PhotoViewerScreen } from '../screens/photo-viewer/PhotoViewerScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { MemberProfileScreen } from '../screens/profile/MemberProfileScreen';
import { ReviewerScreen } from '../screens/reviewer/ReviewerScreen';
import { BlockedMembersScreen } from '../screens/safety/BlockedMembersScreen';
import { DeleteAccountScreen } from '../screens/safety/DeleteAccountScreen';
import { LegalScreen } from '../screens/safety/LegalScreen';
import { SafetyTipsScreen } from '../screens/safety/SafetyTipsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { VerifyIdentityScreen } from '../screens/verification/VerifyIdentityScreen';
import type { RootStackParamList } from './route-types';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

// From iOS 26 the back swipe starts anywhere by default, where it competes with photo paging and seeking.
const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false, fullScreenGestureEnabled: false };
const FADE_OPTIONS: NativeStackNavigationOptions = { animation: 'fade' };

// No screen is a native modal, because a native modal would cover the sheets and toasts at the root.
const MODAL_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom', gestureEnabled: false };

/** A screen that its condition no longer allows leaves the stack, so signing in or out needs no navigation call. */
export function RootStack(): ReactElement {
  const hasLocation = useAppSelector(state => selectLocation(state) !== null);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isReviewer = useAppSelector(state => selectAccount(state)?.role === 'reviewer');

  if (!hasLocation) {
    return (
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="OnboardingLanguage" component={OnboardingLanguageScreen} />
        <Stack.Screen name="OnboardingLocation" component={OnboardingLocationScreen} />
        <Stack.Screen name="OnboardingWilaya" component={OnboardingWilayaScreen} />
      </Stack.Navigator>
    );
  }

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={Tabs} options={FADE_OPTIONS} />
      <Stack.Screen name="Search" component={SearchScreen} options={FADE_OPTIONS} />
      <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={FADE_OPTIONS} />
      <Stack.Screen name="MemberProfile" component={MemberProfileScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="SafetyTips" component={SafetyTipsScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      {isSignedIn ? (
        <Stack.Group>
          <Stack.Screen name="ListingForm" component={ListingFormScreen} options={MODAL_OPTIONS} />
          <Stack.Screen name="MyListings" component={MyListingsScreen} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
          <Stack.Screen name="VerifyIdentity" component={VerifyIdentityScreen} />
          <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} options={MODAL_OPTIONS} />
          <Stack.Screen name="SmsCode" component={SmsCodeScreen} />
          <Stack.Screen name="SmsRegistration" component={SmsRegistrationScreen} />
          <Stack.Screen name="EmailRegistration" component={EmailRegistrationScreen} />
          <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        </Stack.Group>
      )}
      {isReviewer && <Stack.Screen name="Reviewer" component={ReviewerScreen} />}
    </Stack.Navigator>
  );
}
