export const joinClasses = (
  ...classNames: (string | false | null | undefined)[]
): string => classNames.filter(Boolean).join(' ');
