/** The name of the constraint that a statement failed on, if it did. */
export const violatedBy = (error: unknown) => (error as { cause?: { constraint?: string } }).cause?.constraint;

/** For `catch`: turns the violation of this constraint into that error. */
export const onViolationOf = (constraint: string, instead: () => Error) => (error: unknown) =>
  Promise.reject(violatedBy(error) === constraint ? instead() : error);
