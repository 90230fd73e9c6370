import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ListingStatus } from '@tebdila/domain/schemas/listing';

import type { LocationFailure } from '../../data/preferences/location-thunks';

/** The action that asked for sign-in, which the sign-in screen names in its title. */
export type SignInReason =
  | 'account'
  | 'expired'
  | 'save'
  | 'offer'
  | 'chat'
  | 'publish'
  | 'waitlist'
  | 'matches'
  | 'saveSearch'
  | 'notifications'
  | 'report';

export type TabParamList = {
  Home: { tab: 'nearby' | 'matches'; ownListingId?: string } | undefined;
  Favourites: { tab: 'listings' | 'searches' | 'waitlists' } | undefined;
  Inbox: { tab: 'chats' | 'offers' } | undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  // Until a location is chosen
  OnboardingLanguage: undefined;
  OnboardingLocation: undefined;
  OnboardingWilaya: { failure?: LocationFailure };

  // Everyone
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: { savedSearchId: string } | undefined;
  ListingDetail: { listingId: string };
  PhotoViewer: { urls: string[]; initialIndex: number };
  MemberProfile: { userId: string; tab?: 'listings' | 'reviews' };
  Settings: undefined;
  SafetyTips: undefined;
  Legal: { page: 'terms' | 'privacy' };

  // Visitors
  SignIn: { reason: SignInReason };
  SmsCode: { phone: string };
  SmsRegistration: { registrationToken: string };
  EmailRegistration: { email: string };
  PasswordReset: { email: string };

  // Members
  /** `listingId` edits a listing and `draftId` continues a draft. Without either, the form is for a new listing. */
  ListingForm: { listingId?: string; draftId?: string };
  MyListings: { status?: ListingStatus };
  Chat: { conversationId: string };
  Notifications: undefined;
  EditProfile: undefined;
  ConfirmEmail: undefined;
  VerifyIdentity: undefined;
  BlockedMembers: undefined;
  DeleteAccount: undefined;

  // Reviewers
  Reviewer: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
