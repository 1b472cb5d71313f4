export interface NumberRange {
  min: number;
  max: number;
}

export const MAX_STUDY_TEXT_LENGTH = 120;
export const MAX_NAME_LENGTH = 60;
export const MAX_CUSTOM_UNIT_LENGTH = 20;
export const MAX_NOTES_LENGTH = 2_000;

export const MAX_OPERATIONS_PER_STUDY = 200;
export const MAX_ELEMENTS_PER_OPERATION = 100;
export const MAX_READINGS_PER_STUDY = 20_000;

export const RATING_PERCENT_RANGE: NumberRange = { min: 50, max: 150 };
export const ALLOWANCE_PERCENT_RANGE: NumberRange = { min: 0, max: 100 };
export const FREQUENCY_UNIT_COUNT_RANGE: NumberRange = { min: 1, max: 10_000 };
export const OCCURRENCE_COUNT_RANGE: NumberRange = { min: 1, max: 100 };
export const READING_DURATION_MS_RANGE: NumberRange = { min: 50, max: 4 * 60 * 60 * 1000 };

export const DEFAULT_RATING_PERCENT = 100;
export const DEFAULT_ALLOWANCE_PERCENT = 15;
