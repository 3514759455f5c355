export interface CheckContext {
  /** Empty at the start, and deleted at the end. */
  temporaryDirectory: string;
}

export interface NativeCheck {
  name: string;
  /** Returns one message per problem. A thrown error counts as one problem. */
  findProblems(context: CheckContext): string[] | Promise<string[]>;
}
