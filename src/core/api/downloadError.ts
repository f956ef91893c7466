export type DownloadFailure =
  | "offline"
  | "timeout"
  /** The server was unreachable, or answered with 4xx or 5xx. */
  | "server"
  /** The body was truncated or malformed. */
  | "invalid"
  /** The phone could not store it. */
  | "storage";

export type DownloadState =
  /** progress is from 0 to 1. */
  | { state: "downloading"; progress: number }
  | { state: "failed"; failure: DownloadFailure };

export class DownloadError extends Error {
  readonly failure: DownloadFailure;

  constructor(failure: DownloadFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

/** Requests throw only DownloadError, so any other error comes from local storage. */
export function getDownloadFailure(error: unknown): DownloadFailure {
  return error instanceof DownloadError ? error.failure : "storage";
}
