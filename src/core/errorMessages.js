import {
  MAX_PEST_ENTRY_COUNT,
  MAX_PHOTO_COUNT,
  MAX_POINT_COUNT,
  MAX_READING_COUNT,
  MAX_TREATMENT_RUN_COUNT,
  MAX_PRODUCT_APPLICATION_COUNT,
} from './limits';

const UNREACHABLE_MESSAGE = 'Cannot reach the server. Check your connection.';
const INVALID_INPUT_MESSAGE = 'The server did not accept one of the values.';
const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Try again.';

/** The user's words for each error code of the server, the API client and phone storage. */
const ERROR_MESSAGES = {
  aeration_before_application:
    'A fumigant was applied after this. Start aeration again.',
  assignee_inactive: 'This person is deactivated. Choose someone else.',
  bluetooth_denied: 'Allow Pestmark to use Bluetooth in the phone’s settings.',
  bluetooth_off: 'Turn on Bluetooth on this phone, then try again.',
  bluetooth_unsupported:
    'This phone cannot connect to Bluetooth devices. You can still type readings.',
  clearance_blocked:
    'The site did not meet the conditions for clearance. Check the treatment record.',
  content_too_large: 'This is too large to send.',
  coordinator_only: 'Only a coordinator can do this.',
  corrupt_image: 'The photo file is damaged. Take the photo again.',
  device_busy: 'This unit already has a treatment in progress.',
  device_disconnected:
    'The connection to the device was lost. Move closer and connect again.',
  device_error: 'The device reported an error. Check it and try again.',
  device_not_found:
    'No answer after 15 seconds. Check that the device is on, nearby and not connected to another phone.',
  download_forbidden: 'You no longer have access to this. Ask your branch.',
  email_in_use: 'Someone already uses this e-mail address.',
  file_missing:
    'The photo file is no longer on this phone. Take the photo again.',
  gallery_failed: 'This photo could not be opened. Choose another one.',
  id_conflict: 'This clashes with another record. Add it again.',
  incomplete_coordinates:
    'This point’s position is incomplete. Place it again.',
  internal_error: 'The server had a problem. Try again in a moment.',
  invalid_code: 'This code is wrong or has expired.',
  invalid_cursor: 'This list is out of date. Open it again.',
  invalid_device_id:
    'The server did not accept this device. Scan its QR code again.',
  invalid_input: INVALID_INPUT_MESSAGE,
  invalid_password: 'The e-mail or password is wrong.',
  invalid_response: UNREACHABLE_MESSAGE,
  invalid_status:
    'The order’s status has changed, so this is no longer possible.',
  invalid_token: 'Sign in again to continue.',
  last_coordinator:
    'The last coordinator cannot be removed. Invite another one first.',
  license_expired:
    'The license had expired. Your branch can still add this change.',
  license_expires_before_visit:
    'This license expires before the scheduled date.',
  license_not_held: 'This license belongs to someone else.',
  locked_by_aeration:
    'Aeration has begun, so this stays on the gas record. Measure again instead.',
  location_off:
    'This phone finds Bluetooth devices only while Location is on. Pestmark does not record where you are.',
  media_storage_unavailable: 'The server cannot store photos right now.',
  nesting_too_deep: INVALID_INPUT_MESSAGE,
  network_error: UNREACHABLE_MESSAGE,
  not_found: 'This no longer exists on the server.',
  not_license_holder:
    'Only the holder of this order’s license can issue clearance.',
  not_record_owner:
    'Only the person who added this, or a coordinator, can delete it.',
  not_under_gas: 'No fumigant is recorded on this order.',
  readings_reserved:
    'This order has room left only for its clearance readings. Delete a reading to add another.',
  record_deleted: 'This was deleted on another phone.',
  record_not_found:
    'The point or photo that this belongs to has not reached the server.',
  report_unavailable:
    'There is no report while the order is open or its site may be under gas. A coordinator must check the order first.',
  sample_timeout:
    'The device sent no value for 15 seconds. Check it and try again.',
  server_busy: 'The server is busy. Try again in a moment.',
  storage_write_failed:
    'Not saved. Free some space on this phone and try again.',
  timeout: 'The server is taking too long to answer.',
  too_many_code_failures:
    'Too many wrong codes. Use your password or try again tomorrow.',
  too_many_codes:
    'Too many codes were requested. Use your password or try again in an hour.',
  too_many_password_failures:
    'Too many wrong passwords. Use an e-mail code or wait 15 minutes.',
  too_many_pest_entries: `An order can have ${MAX_PEST_ENTRY_COUNT} pest entries. Delete one to add another.`,
  too_many_photos: `An order can have ${MAX_PHOTO_COUNT} photos. Delete one to add another.`,
  too_many_pixels: 'The photo is larger than 50 megapixels.',
  too_many_points: `An order can have ${MAX_POINT_COUNT} points. Delete one to add another.`,
  too_many_product_applications: `An order can have ${MAX_PRODUCT_APPLICATION_COUNT} product records.`,
  too_many_readings: `An order can have ${MAX_READING_COUNT} readings. Delete one to add another.`,
  too_many_treatment_runs: `An order can have ${MAX_TREATMENT_RUN_COUNT} treatments. Ask your branch for a new order.`,
  unknown_reference: 'This refers to something that your branch does not have.',
  unsupported_image: 'This file is not a JPEG, PNG or WebP photo.',
  user_erased: 'This person’s data has been removed.',
  user_inactive: 'This person is deactivated. Reactivate them first.',
  work_order_cancelled: 'Your branch cancelled this order.',
  work_order_completed:
    'This order was already completed. Your branch can still add this change.',
  work_order_incomplete: 'Something is still missing from this order.',
  work_order_reassigned:
    'This order was reassigned. Your branch can still add this change.',
};

export function getErrorMessage(error) {
  return ERROR_MESSAGES[error.code] ?? UNKNOWN_ERROR_MESSAGE;
}
