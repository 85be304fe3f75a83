import * as v from 'valibot'

/** Parses `json` against `schema`. An error names `location`, such as a file and line. */
export function parseJsonInput<Schema extends v.GenericSchema>(
  schema: Schema,
  json: string,
  location: string
): v.InferOutput<Schema> {
  // trim() also removes a byte order mark.
  const result = v.safeParse(v.pipe(v.string(), v.trim(), v.parseJson(), schema), json)
  if (!result.success) throw new Error(`${location}: ${v.summarize(result.issues)}`)
  return result.output
}
