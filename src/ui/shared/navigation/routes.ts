import type { DiscoverFilters } from '@domain/discoverFilters';
import type { AllowanceAction } from '@domain/membership';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Attachment, City, Group, Match, VerifyBody } from '@sidefoot/api-contract';
import type { Coordinates } from '@sidefoot/api-contract/distance';

/** The limit that led to Membership. After a purchase, the user returns to the screen that hit it. */
export interface Upsell {
  action: AllowanceAction;
  matchTitle?: string;
}

export type MainTabParamList = {
  /** `search` replaces the city and the filters. Omitted filters take their defaults. */
  Discover: { search?: { city: City } & Partial<DiscoverFilters> } | undefined;
  MyMatches: undefined;
  Inbox: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  // Sign-in
  Welcome: undefined;
  EmailSignIn: undefined;
  VerifyCode: { email: string };
  AgeGate: { credentials: VerifyBody };

  // Profile
  ProfileSetup: undefined;
  EditProfile: undefined;
  Membership: { upsell: Upsell } | undefined;

  MainTabs: NavigatorScreenParams<MainTabParamList> | undefined;

  // Pickers: pickerId identifies the screen that receives the result (see pickers.ts).
  CityPicker: { pickerId: string };
  VenuePicker: { pickerId: string; city: City };
  NewVenue: { pickerId: string; city: City; name: string };
  VenuePin: { pickerId: string; city: City; pin: Coordinates | null };

  // Chat
  Conversation: { conversationId: string };
  PhotoViewer: { photos: Attachment[]; initialIndex: number };

  // Groups
  FindGroups: undefined;
  CreateGroup: { city: City };
  EditGroup: { group: Group };
  Group: { groupId: string };
  GroupMembers: { groupId: string };
  NewPost: { groupId: string };
  Post: { postId: string };

  // Matches
  MatchDetail: { matchId: string };
  PlayerProfile: { userId: string };
  Notifications: undefined;
  EditMatch: { match: Match };
  CreateMatch: { city: City };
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
