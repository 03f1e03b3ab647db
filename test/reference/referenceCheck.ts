export interface ReferenceCheck {
  name: string;
  /** Throws or rejects on a mismatch; use node:assert. */
  run(): void | Promise<void>;
}

/** The type of the `createChecks` export of every *.reference.ts file. */
export type CreateReferenceChecks = (
  dataDirectory: string,
) => ReferenceCheck[] | Promise<ReferenceCheck[]>;
