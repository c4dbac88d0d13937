import type { ErrorCode } from './generated';

/** The text that users see for each error code of the API. */
export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  invalid_request:
    'Something you entered isn’t accepted. Check it and try again.',
  unauthenticated: 'Sign in again to continue.',
  forbidden: 'You don’t have permission to do that.',
  not_found: 'This is no longer available.',
  payload_too_large: 'That’s too large to send.',
  rate_limited: 'That’s a lot at once. Wait a moment and try again.',
  service_unavailable:
    'Pacefolk is having trouble right now. Try again in a moment.',

  email_taken: 'This e-mail already has an account.',
  invalid_credentials: 'That e-mail or password isn’t right.',
  too_many_attempts: 'Too many tries. Wait 15 minutes and try again.',
  profile_required: 'Finish setting up your profile first.',
  account_suspended: 'This account has been suspended.',
  invalid_code:
    'That code isn’t right or has expired. Check it, or ask for a new one.',
  password_required: 'Enter your password to confirm this is your account.',
  incorrect_password: 'That password isn’t right.',
  invalid_identity_token: 'We couldn’t confirm that sign-in. Try again.',
  provider_not_configured: 'That way of signing in isn’t available.',

  run_full: 'This run has just filled up.',
  run_cancelled: 'This run has been cancelled.',
  run_past: 'This run has already taken place.',
  run_started: 'This run has already started.',
  removed_from_run: 'The organiser has removed you from this run.',
  organiser_cannot_leave:
    'You’re the organiser. Cancel the run if you can’t make it.',
  start_in_past: 'That start time has passed. Choose a later one.',
  nonexistent_local_time:
    'That time doesn’t exist on that date, because the clocks go forward. Choose another.',
  capacity_below_participant_count:
    'More runners than that have already joined. Choose more places.',
  confirmation_required:
    'This would remove runners who aren’t members. Confirm to go ahead.',

  not_group_admin: 'Only the group’s admins can do that.',
  membership_banned: 'You can’t join this group.',
  membership_cooldown:
    'You can ask again 7 days after your last request was declined.',
  last_admin: 'A group needs an admin. Choose someone to take over first.',
  not_group_member: 'This runner is no longer a member.',

  no_path_data: 'We have no map of the paths here.',
  no_path_found: 'There’s no walking path between those points.',
  leg_too_long: 'That’s too far for one leg. Add a point in between.',
  route_locked: 'Open this route in the library first.',
  library_quota_exceeded: 'You’ve opened all 5 free library routes.',
  invalid_image:
    'That file isn’t a photo we can read. Try a JPEG, PNG or WebP.',
  image_too_large: 'That photo is too large. Choose a smaller one.',
  invalid_media: 'The upload has expired. Add it again.',

  invalid_frame: 'This message couldn’t be sent.',
  recipient_unavailable: 'You can’t message this runner.',

  not_organisation_manager: 'Only the organisation’s managers can do that.',
  kind_not_in_plan:
    'Your subscription doesn’t cover that kind of organisation. You can change the kind once it has ended.',
  last_manager: 'An organisation needs a manager. Add another one first.',
  not_follower: 'Ask them to follow your organisation first.',
  subscription_required: 'This needs an active subscription.',
  verification_not_allowed:
    'Only an unverified association can ask for verification.',
  invalid_promotion_end: 'Choose a date between today and the start.',
  invalid_receipt: 'We couldn’t confirm this purchase.',
  receipt_already_used: 'This purchase belongs to another account.',
  already_decided: 'Another moderator has already dealt with this.',
};
