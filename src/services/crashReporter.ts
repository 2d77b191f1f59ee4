export interface CrashReporter {
  /** Reports the error's type and stack, never its message. It does not throw. */
  reportError: (error: unknown) => void;
  /** Adds a breadcrumb to later reports. `routePattern` has no values in it: "notes/[id]". */
  recordNavigation: (routePattern: string) => void;
}
