import type { z } from 'zod';
import { FIELD_FAULTS, type FieldFault, type FieldFaults } from './problems';

/** Turns zod's issues into one fault for each top-level field. Parse with `reportInput: true`. */
export function faultsOf(issues: readonly z.core.$ZodIssue[], whole = 'body'): FieldFaults {
  const pairs = issues.flatMap((issue): [string, FieldFault][] =>
    issue.code === 'unrecognized_keys' && issue.path.length === 0
      ? issue.keys.slice(0, 10).map((key) => [key.slice(0, 40), 'read_only'])
      : [[String(issue.path[0] ?? whole), faultOf(issue)]],
  );
  // Reversed so that a field keeps its first fault.
  return Object.fromEntries(pairs.reverse());
}

function faultOf(issue: z.core.$ZodIssue): FieldFault {
  const named = FIELD_FAULTS.find((fault) => fault === issue.message);
  if (named) return named;
  if (issue.input === undefined || issue.input === '') return 'required';
  if (issue.code === 'too_small') return issue.origin === 'string' ? 'too_short' : 'out_of_range';
  if (issue.code !== 'too_big') return 'invalid';
  if (issue.origin === 'array') return 'too_many';
  return issue.origin === 'string' ? 'too_long' : 'out_of_range';
}
