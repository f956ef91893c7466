import type { AppContext } from "../appContext";
import { DownloadError } from "./downloadError";
import { runRequest } from "./runRequest";

interface VerifiedDownload {
  /** The path and query, from the API's root. */
  route: string;
  sha256: string;
  /** The FileStore path. A file appears there only if it is complete. */
  path: string;
  onProgress?: (receivedByteCount: number) => void;
}

export async function downloadVerifiedFile(
  context: AppContext,
  { route, sha256, path, onProgress }: VerifiedDownload,
): Promise<void> {
  const { apiBaseUrl, fileStore } = context;
  const temporaryPath = `${path}.partial`;
  try {
    const status = await runRequest(context, (signal, restartTimeout) =>
      fileStore.downloadFile({
        url: `${apiBaseUrl}${route}`,
        path: temporaryPath,
        signal,
        onProgress: (receivedByteCount) => {
          // A native event can still be queued when the request times out.
          if (!signal.aborted) {
            restartTimeout();
            onProgress?.(receivedByteCount);
          }
        },
      }),
    );
    if (status !== 200) {
      throw new DownloadError("server", `${route} returned status ${status}`);
    }
    if ((await fileStore.computeSha256(temporaryPath)) !== sha256) {
      throw new DownloadError(
        "invalid",
        `The SHA-256 of ${route} is not ${sha256}`,
      );
    }
    await fileStore.moveFile(temporaryPath, path);
  } finally {
    await fileStore.deleteFile(temporaryPath);
  }
}
