import type { DiscoverFilters, SavedFilters } from '@domain/discoverFilters';
import type { AllowanceAction } from '@domain/membership';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  Attachment,
  Author,
  City,
  Group,
  IdentityCredentials,
  Match,
  ReportTarget,
  Template,
  Venue,
  VerifyBody,
} from '@sidefoot/api-contract';
import type { Coordinates } from '@sidefoot/api-contract/distance';

import type { PlusTool } from '../membership/plusTools';

/** The limit or the tool that led to Membership. After a purchase, the user returns to its screen. */
export type Upsell = { action: AllowanceAction; matchTitle?: string } | { tool: PlusTool };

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
  /** `identity` is linked to the account once the code is confirmed. */
  EmailSignIn: { identity: IdentityCredentials } | undefined;
  VerifyCode: { email: string; identity?: IdentityCredentials };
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
  Post: { postId: string; focusesComposer?: boolean; replyToId?: string };

  // Matches
  MatchDetail: { matchId: string };
  PlayerProfile: { userId: string };
  Notifications: undefined;
  EditMatch: { match: Match };
  CreateMatch: { city: City; venue?: Venue; template?: Template };

  // Plus tools
  SavedSearches: undefined;
  NewSavedSearch: { city: City; filters: SavedFilters };
  Favorites: undefined;
  Templates: undefined;
  NewTemplate: undefined;
  Attendance: { match: Match };
  Insights: undefined;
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
