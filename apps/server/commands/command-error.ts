export const exitCodes = {
  /** The data or the request was refused, and nothing changed. */
  refused: 1,
  /** The arguments or the settings are wrong. */
  usage: 2,
  /** The database or the file system failed. Running the command again is safe. */
  failure: 3,
} as const;

/** An expected error, which is printed without a stack trace. */
export class CommandError extends Error {
  readonly exitCode: number;

  constructor(reason: keyof typeof exitCodes, message: string) {
    super(message);
    this.name = 'CommandError';
    this.exitCode = exitCodes[reason];
  }
}
