/** How a form's field is named and shown outside its own control. */
export interface FieldDescription<Values> {
  key: keyof Values & string;
  label: string;
  formatValue: (values: Values) => string;
}

/** `issuesByPath` is a form's validation result, with keys such as "title" and "point.lat". */
export function listInvalidLabels<Values>(
  fields: FieldDescription<Values>[],
  issuesByPath: object = {},
): string[] {
  const invalidKeys = Object.keys(issuesByPath).map((path) => path.split('.')[0]);
  return fields.filter(({ key }) => invalidKeys.includes(key)).map(({ label }) => label);
}
