import type { DiscoverFilters } from '@domain/discoverFilters';
import type { AllowanceAction } from '@domain/membership';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  Attachment,
  Author,
  City,
  Group,
  Match,
  ReportTarget,
  VerifyBody,
} from '@sidefoot/api-contract';
import type { Coordinates } from '@sidefoot/api-contract/distance';

/** The limit that led to Membership. After a purchase, the user returns to the screen that hit it. */
export interface Upsell {
  action: AllowanceAction;
  matchTitle?: string;
}

/** What Report and Block act on. */
export interface SafetySubject {
  target: ReportTarget;
  /** Undefined when blocking is not offered. */
  author: Author | undefined;
  /** Set it when a block makes the whole screen unavailable, as in a direct conversation. */
  closesScreenOnBlock?: boolean;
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

  // Safety and settings
  Report: SafetySubject;
  ReportQueue: undefined;
  ReportedItem: { itemId: string };
  Settings: undefined;
  BlockedPlayers: undefined;
  DeleteAccount: undefined;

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
