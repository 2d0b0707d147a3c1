import {
  FREE_JOINS_PER_MONTH,
  MAX_FAVORITE_VENUES,
  MAX_IMAGE_MEGAPIXELS,
  MAX_SAVED_SEARCHES,
  MAX_TEMPLATES,
  MAX_UPLOAD_MEGABYTES,
  MIN_AGE_YEARS,
} from './constants';

interface ErrorDefinition {
  status: number;
  /** Technical description. The server appends the parameters and their values. */
  message: string;
  userMessage: string;
}

export const ERROR_DEFINITIONS = {
  // General
  invalid_request: {
    status: 400,
    message: 'Request is invalid',
    userMessage: 'Check what you entered and try again.',
  },
  unauthorized: {
    status: 401,
    message: 'Token is missing, unknown or expired',
    userMessage: 'Sign in again to continue.',
  },
  not_found: {
    status: 404,
    message: 'Resource does not exist or is not visible to the user',
    userMessage: 'This is no longer available.',
  },
  objectionable_text: {
    status: 400,
    message: 'Field contains a slur',
    userMessage: 'This includes a word that our community standards don’t allow. Please reword it.',
  },
  request_too_large: {
    status: 413,
    message: 'Request body exceeds the size limit',
    userMessage: 'That is too much to send at once.',
  },
  rate_limited: {
    status: 429,
    message: 'Rate limit exceeded',
    userMessage: 'Too many attempts. Wait a moment and try again.',
  },
  internal_error: {
    status: 500,
    message: 'Unhandled server error',
    userMessage: 'Something went wrong on our side. Try again in a moment.',
  },
  service_unavailable: {
    status: 503,
    message: 'A dependency is unavailable',
    userMessage: 'Sidefoot is briefly unavailable. Try again in a moment.',
  },

  // Accounts
  invalid_code: {
    status: 400,
    message: 'code is wrong, expired, already used or out of attempts',
    userMessage: 'That code is wrong or has expired. Check it, or ask for a new one.',
  },
  invalid_id_token: {
    status: 400,
    message: 'idToken failed verification',
    userMessage: 'We couldn’t confirm your sign-in. Try again.',
  },
  provider_not_configured: {
    status: 400,
    message: 'Identity provider is not configured',
    userMessage: 'That way to sign in isn’t available. Continue with email instead.',
  },
  email_code_required: {
    status: 409,
    message: 'email and code are required, because provider does not host the address',
    userMessage: 'You already have an account. Confirm it with a code that we email you.',
  },
  birth_date_required: {
    status: 422,
    message: 'birthDate is required to create an account',
    userMessage: 'Enter your date of birth to continue.',
  },
  underage: {
    status: 403,
    message: `birthDate is less than ${MIN_AGE_YEARS} years ago`,
    userMessage: `Sidefoot is for adults ${MIN_AGE_YEARS} and older. No account was created.`,
  },
  account_suspended: {
    status: 403,
    message: 'User status is suspended',
    userMessage: 'This account is suspended. Contact support if you think this is a mistake.',
  },
  not_staff: {
    status: 403,
    message: 'User role is not staff',
    userMessage: 'Only Sidefoot staff can do that.',
  },
  profile_required: {
    status: 409,
    message: 'User has no profile; call PUT /me/profile first',
    userMessage: 'Finish your profile first.',
  },

  // Membership
  join_limit_reached: {
    status: 402,
    message: 'Monthly join allowance is exhausted',
    userMessage: `You’ve used all ${FREE_JOINS_PER_MONTH} free joins this month.`,
  },
  create_limit_reached: {
    status: 402,
    message: 'Monthly creation allowance is exhausted',
    userMessage: 'You’ve used your free match creation this month.',
  },
  invalid_transaction: {
    status: 400,
    message: 'Signed App Store data failed verification',
    userMessage: 'We couldn’t verify this purchase. Contact support if you were charged.',
  },
  purchase_linked_to_other_account: {
    status: 409,
    message: 'originalTransactionId belongs to another user',
    userMessage:
      'This subscription belongs to another Sidefoot account. Sign in to that account to use it.',
  },

  // Plus tools
  paid_plan_required: {
    status: 402,
    message: 'User plan is free',
    userMessage: 'This is part of Sidefoot Plus.',
  },
  saved_search_limit_reached: {
    status: 409,
    message: 'Saved search count is at the limit',
    userMessage: `You can keep up to ${MAX_SAVED_SEARCHES} saved searches. Delete one first.`,
  },
  template_limit_reached: {
    status: 409,
    message: 'Template count is at the limit',
    userMessage: `You can keep up to ${MAX_TEMPLATES} templates. Delete one first.`,
  },
  favorite_limit_reached: {
    status: 409,
    message: 'Favorite venue count is at the limit',
    userMessage: `You can keep up to ${MAX_FAVORITE_VENUES} favorite venues. Remove one first.`,
  },
  match_not_started: {
    status: 409,
    message: 'Match startUtc is in the future',
    userMessage: 'You can take attendance once the match has started.',
  },

  // Matches
  match_started: {
    status: 409,
    message: 'Match startUtc has passed',
    userMessage: 'This match has already started.',
  },
  match_cancelled: {
    status: 409,
    message: 'Match status is cancelled',
    userMessage: 'This match was cancelled.',
  },
  removed_from_match: {
    status: 403,
    message: 'Participation state is removed',
    userMessage: 'The organizer removed you from this match, so you can’t join it again.',
  },
  not_organizer: {
    status: 403,
    message: 'userId is not the organizerId of the match',
    userMessage: 'Only the organizer can do that.',
  },
  capacity_below_confirmed: {
    status: 409,
    message: 'capacity is less than confirmedCount',
    userMessage: 'More players are already confirmed. Remove some before lowering the limit.',
  },
  participation_state_conflict: {
    status: 409,
    message: 'Participation state does not allow the action',
    userMessage: 'The roster has changed. Check it and try again.',
  },
  player_unavailable: {
    status: 409,
    message: 'Player cannot be the target of the action',
    userMessage: 'This player isn’t available.',
  },
  organizer_cannot_leave: {
    status: 409,
    message: 'userId is the organizerId of the match',
    userMessage: 'You organize this match. Hand it over or delete it instead.',
  },

  // Chat and media
  messaging_unavailable: {
    status: 403,
    message: 'The two users cannot have a direct conversation',
    userMessage: 'You can’t message this player.',
  },
  conversation_read_only: {
    status: 409,
    message: 'Conversation is read-only',
    userMessage: 'This chat is read-only.',
  },
  not_author: {
    status: 403,
    message: 'userId is not the authorId',
    userMessage: 'Only the author can do that.',
  },
  file_too_large: {
    status: 413,
    message: 'File exceeds the size limit',
    userMessage: `This file is too large. Files can be up to ${MAX_UPLOAD_MEGABYTES} MB.`,
  },
  image_too_large: {
    status: 413,
    message: 'Image exceeds the pixel limit',
    userMessage: `This photo is too large. Photos can have up to ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
  },
  unsupported_file_type: {
    status: 415,
    message: 'File content is not a valid JPEG, PNG, HEIC or PDF',
    userMessage: 'You can attach JPEG, PNG and HEIC photos, and PDFs.',
  },

  // Groups
  not_group_member: {
    status: 403,
    message: 'userId is not a member of the group',
    userMessage: 'Join the group first.',
  },
  not_group_owner: {
    status: 403,
    message: 'userId is not the ownerId of the group',
    userMessage: 'Only the group’s owner can do that.',
  },
  removed_from_group: {
    status: 403,
    message: 'userId was removed from the group',
    userMessage: 'The owner removed you from this group, so you can’t join it again.',
  },
} as const satisfies Record<string, ErrorDefinition>;

export type ErrorCode = keyof typeof ERROR_DEFINITIONS;

/** Maps a request field's name to a message for the user. */
export type FieldErrors = Record<string, string>;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  userMessage: string;
  fieldErrors?: FieldErrors;
}

export interface ErrorResponse {
  error: ErrorBody;
}
