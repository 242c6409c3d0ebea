/**
 * A react-hook-form resolver for a flat zod object, giving each field its first issue. With
 * `@hookform/resolvers`, Metro would put a second copy of react-hook-form in the bundle.
 */
export const formResolver = (schema) => (input) => {
  const { data: values = {}, error } = schema.safeParse(input);
  const errors = {};
  for (const { path, code, message } of error?.issues ?? []) errors[path[0]] ??= { type: code, message };
  return { values, errors };
};
