/** An inclusive range. */
export interface Range {
  min: number;
  max: number;
}

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

// Accounts
export const MIN_AGE_YEARS = 18;
export const MIN_BIRTH_DATE = '1900-01-01';
export const MAX_EMAIL_LENGTH = 254;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
export const DISPLAY_NAME_LENGTH: Range = { min: 2, max: 40 };
export const DELETED_USER_NAME = 'Deleted player';

// Cities and venues
export const MAX_SEARCH_QUERY_LENGTH = 100;
export const MAX_CITY_RESULTS = 10;
/** A city's upcomingMatchCount stops one above this value, which the app shows as "99+". */
export const MAX_EXACT_MATCH_COUNT = 99;
export const RADIUS_KM: Range = { min: 1, max: 50 };
export const DEFAULT_RADIUS_KM = 25;
export const MAX_NEARBY_CITIES = 3;
/** The map shows this many of the soonest matches. */
export const MAX_MAP_MATCHES = 200;
export const VENUE_NAME_LENGTH: Range = { min: 2, max: 80 };
export const VENUE_ADDRESS_LENGTH: Range = { min: 3, max: 200 };

// Matches
export const MATCH_TITLE_LENGTH: Range = { min: 3, max: 80 };
export const MATCH_NOTES_LENGTH: Range = { min: 0, max: 1000 };
export const FEE_NOTE_LENGTH: Range = { min: 0, max: 100 };
export const DURATION_MINUTES: Range = { min: 30, max: 240 };
export const CAPACITY: Range = { min: 2, max: 30 };
export const MAX_START_YEARS_AHEAD = 1;
/** Applies once another player has joined, so that one match cannot serve as a weekly series. */
export const MAX_START_SHIFT_DAYS = 14;
export const REMINDER_LEAD_HOURS = 2;

// Notifications and links
export const APP_URL_SCHEME = 'sidefoot';
/** A web link is the server's URL, this prefix and a deep link path. */
export const WEB_LINK_PREFIX = '/open';
export const MAX_EXACT_NOTIFICATION_COUNT = 99;
export const NOTIFICATION_TTL_DAYS = 90;

// Allowances
export const FREE_JOINS_PER_MONTH = 5;
export const FREE_CREATES_PER_MONTH = 1;

// Plus tools
export const REPEAT_WEEKS: Range = { min: 1, max: 12 };
export const MAX_SAVED_SEARCHES = 20;
export const MAX_TEMPLATES = 50;
export const MAX_FAVORITE_VENUES = 100;
/** For each favorite venue. */
export const MAX_NEXT_MATCHES = 3;
export const INSIGHTS_MONTH_COUNT = 6;

// Chat and media
export const MESSAGE_BODY_LENGTH: Range = { min: 0, max: 2000 };
export const MAX_UNREAD_COUNT = 100;
/** A group has no size limit, so memberIds stops at this count. */
export const MAX_MEMBER_IDS = 100;
export const MAX_ATTACHMENTS = 4;
export const MAX_UPLOAD_MEGABYTES = 10;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;
export const MAX_PHOTO_DIMENSION = 2048;
export const MAX_IMAGE_MEGAPIXELS = 50;
/** An attachment of any other type is a photo. */
export const PDF_MIME_TYPE = 'application/pdf';

// Groups
export const GROUP_NAME_LENGTH: Range = { min: 3, max: 60 };
export const GROUP_DESCRIPTION_LENGTH: Range = { min: 0, max: 500 };
export const POST_BODY_LENGTH: Range = { min: 0, max: 2000 };
export const COMMENT_BODY_LENGTH: Range = { min: 1, max: 2000 };

// Reports
export const REPORT_NOTE_LENGTH: Range = { min: 0, max: 1000 };
/** Open reports from this many different people hide an item until it is reviewed. */
export const AUTO_HIDE_REPORTER_COUNT = 3;
