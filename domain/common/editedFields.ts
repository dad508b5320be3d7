import * as z from 'zod';

/** The fields of `details` whose values differ from those of the record that the form was opened with. */
export function listEditedFields<Details extends object>(
  details: Details,
  originalRecord: NoInfer<Details>,
): (keyof Details)[] {
  return (Object.keys(details) as (keyof Details)[]).filter(
    fieldName => details[fieldName] !== originalRecord[fieldName],
  );
}

/**
 * `details` with the stored value in each field outside `editedFields`, so that saving a form does not
 * undo what someone else saved while it was open. `null` counts every field as edited.
 */
export function mergeEditedFields<Details extends object>(
  details: Details,
  editedFields: readonly (keyof Details)[] | null,
  storedRecord: NoInfer<Details>,
): Details {
  const mergedDetails = {...details};
  for (const fieldName of Object.keys(details) as (keyof Details)[]) {
    if (editedFields && !editedFields.includes(fieldName)) {
      mergedDetails[fieldName] = storedRecord[fieldName];
    }
  }
  return mergedDetails;
}

/** The schema of a request's `editedFields`, which name fields of `detailsSchema`. */
export function createEditedFieldsSchema<Shape extends z.ZodRawShape>(
  detailsSchema: z.ZodObject<Shape, z.core.$strict>,
) {
  const fieldNameSchema = detailsSchema.keyof();
  return z
    .array(fieldNameSchema)
    .max(fieldNameSchema.options.length)
    .nullable()
    .default(null);
}
