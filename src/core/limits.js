// test/fixtures/limits.json keeps these equal to the server's.
export const MAX_NAME_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_NOTES_LENGTH = 4000;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_SPECIES_LENGTH = 80;
export const MAX_POINT_LABEL_LENGTH = 60;
export const MAX_PEST_NOTE_LENGTH = 200;
export const MAX_UNIT_LENGTH = 24;
export const MAX_INSTRUMENT_LENGTH = 48;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;

export const MAX_AREA_M2 = 100000;
export const MAX_VOLUME_M3 = 1000000;
export const MIN_TEMPERATURE_C = -30;
export const MAX_TEMPERATURE_C = 70;
export const MAX_HUMIDITY_PCT = 100;
export const MIN_PLAN_SIDE_M = 1;
export const MAX_PLAN_SIDE_M = 2000;
export const MAX_PEST_LEVEL = 4;
export const MAX_MEASURED_MAGNITUDE = 1e9;
export const MAX_DURATION_MIN = 86400;
export const MIN_RETENTION_YEARS = 1;
export const MAX_RETENTION_YEARS = 30;

export const MAX_PHOTO_COUNT = 30;
export const MAX_POINT_COUNT = 200;
export const MAX_OUTLINE_VERTEX_COUNT = 200;
export const MAX_READING_COUNT = 1000;
export const MAX_PEST_ENTRY_COUNT = 400;
export const MAX_TREATMENT_RUN_COUNT = 50;
export const MAX_PRODUCT_APPLICATION_COUNT = 30;

export const MAX_PUSH_MUTATION_COUNT = 200;
