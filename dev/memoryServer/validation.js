/** Checks request bodies against the real API's OpenAPI file. */
import openApi from '../../server/openapi.json';
import { countCharacters } from '../../src/utils/text';
import HttpError from './HttpError';

const { schemas } = openApi.components;
const PUSH_ENTRIES = schemas.PushRequest.properties.mutations;

function isValidString(value, { minLength = 0, maxLength = Infinity, format }) {
  if (typeof value !== 'string') {
    return false;
  }
  if (format === 'date' || format === 'date-time') {
    return !Number.isNaN(Date.parse(value));
  }
  const length = countCharacters(value);
  return length >= minLength && length <= maxLength;
}

function isValidNumber(value, schema) {
  const {
    minimum = -Infinity,
    exclusiveMinimum = -Infinity,
    maximum = Infinity,
  } = schema;
  return (
    typeof value === 'number' &&
    value >= minimum &&
    value > exclusiveMinimum &&
    value <= maximum
  );
}

function isValidArray(value, { items, maxItems = Infinity }) {
  return (
    Array.isArray(value) &&
    value.length <= maxItems &&
    value.every(item => isValid(item, items))
  );
}

function isValidObject(
  value,
  { properties = {}, required = [], additionalProperties },
) {
  return (
    typeof value === 'object' &&
    value !== null &&
    required.every(name => name in value) &&
    Object.entries(value).every(([name, item]) =>
      isValid(item, properties[name] ?? additionalProperties),
    )
  );
}

const VALIDATORS = {
  array: isValidArray,
  boolean: value => typeof value === 'boolean',
  integer: (value, schema) =>
    Number.isInteger(value) && isValidNumber(value, schema),
  null: value => value === null,
  number: isValidNumber,
  object: isValidObject,
  string: isValidString,
};

function isValid(value, schema) {
  if (!schema) {
    return false;
  }
  if (schema.$ref) {
    return isValid(value, schemas[schema.$ref.split('/').at(-1)]);
  }
  if (schema.anyOf) {
    return schema.anyOf.some(option => isValid(value, option));
  }
  if (schema.enum) {
    return schema.enum.includes(value);
  }
  // A push is validated entry by entry.
  return (
    schema === PUSH_ENTRIES.items || VALIDATORS[schema.type](value, schema)
  );
}

function checkValue(value, schema) {
  if (!isValid(value, schema)) {
    throw new HttpError(422, 'invalid_input');
  }
}

/** `route` is a method and an OpenAPI path, such as "PATCH /licenses/{record_id}". */
export function checkBody(route, body) {
  const [method, path] = route.split(' ');
  const { requestBody } = openApi.paths[path][method.toLowerCase()];
  const schema = requestBody?.content['application/json']?.schema;
  if (schema) {
    checkValue(body, schema);
  }
}

export function checkPushEntry(entry) {
  const $ref = PUSH_ENTRIES.items.discriminator.mapping[entry.type];
  checkValue(entry, $ref && { $ref });
}

export function checkUploadFields(fields) {
  checkValue({ ...fields, file: '' }, schemas.PhotoUpload);
}
