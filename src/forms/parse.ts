import { ValidationError, type Schema } from 'yup';

/** A form's record, or else how to fix each field, by its path. */
export type Parsed<Value> =
  { value: Value; errors?: undefined } | { value?: undefined; errors: Record<string, string> };

/** Ends a form's `build` step with an error beside one field. */
export function refuse(path: string, message: string): never {
  throw new ValidationError(message, undefined, path);
}

/** Reads each field's text with the schema, then lets `build` check them against each other and make the record. */
export function parse<Fields, Value>(
  schema: Schema<Fields>,
  text: object,
  build: (fields: Fields) => Value,
): Parsed<Value> {
  try {
    return {
      value: build(schema.validateSync(text, { abortEarly: false, stripUnknown: true, disableStackTrace: true })),
    };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const faults = error.inner.length > 0 ? error.inner : [error];
    const entries = faults.map(({ path = '', message }) => [path.replace(/\[(\d+)]/g, '.$1'), message] as const);
    return { errors: Object.fromEntries(entries) };
  }
}
