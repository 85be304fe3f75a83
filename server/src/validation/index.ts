import * as v from 'valibot'

/** Returns one sentence per issue. Its subject is the field's name, or `rootName` for the root. */
export function formatIssues(issues: v.BaseIssue<unknown>[], rootName: string): string {
  return issues.map((issue) => `${v.getDotPath(issue) ?? rootName} ${issue.message}.`).join(' ')
}
