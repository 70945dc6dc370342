import { array, boolean, string, type ArraySchema, type BooleanSchema, type StringSchema } from 'yup';
import { countCodePoints, normalizeDigits, normalizeSingleLineText } from './text';

type RequiredStringSchema = StringSchema<string>;

/** A string field that is normalized before validation. Other JSON types are refused, not coerced. */
export function createNormalizedField(normalize: (text: string) => string): StringSchema {
  return string().transform((_value: unknown, input: unknown) =>
    typeof input === 'string' ? normalize(input) : input,
  );
}

/** Required text of 1 to `maxLength` code points. `errorCode` is the validation message. */
export function createTextField(
  maxLength: number,
  errorCode: string,
  normalize: (text: string) => string = normalizeSingleLineText,
): RequiredStringSchema {
  return createNormalizedField(normalize)
    .required(errorCode)
    .test(
      'max-code-points',
      errorCode,
      (text: string | undefined) => countCodePoints(text ?? '') <= maxLength,
    );
}

/** Optional digits; blank input becomes `undefined`. `errorCode` is the validation message. */
export function createDigitsField(minLength: number, maxLength: number, errorCode: string): StringSchema {
  return createNormalizedField(normalizeDigits)
    .transform((value: unknown) => (value === '' ? undefined : value))
    .matches(new RegExp(`^[0-9]{${minLength},${maxLength}}$`), errorCode);
}

// Lowercase only, because the server compares IDs as strings as well as in PostgreSQL.
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const idField: RequiredStringSchema = string()
  .strict()
  .required()
  .matches(UUID_PATTERN, '${path} must be a lowercase UUID');

export const flagField: BooleanSchema<boolean> = boolean().strict().required();

export function createIdListField(maxCount: number): ArraySchema<string[], object> {
  return array(idField).required().max(maxCount);
}
