import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  hash,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
  readFile,
  stopDownload,
  unlink,
} from "@dr.pogodin/react-native-fs";
import { Platform } from "react-native";

import type { DownloadRequest, FileStore } from "../dependencies";

const PROGRESS_INTERVAL_MS = 200;

// Not "Application Support": react-native-sound cannot open a path with a space.
const DOWNLOAD_DIRECTORY = `${Platform.OS === "ios" ? LibraryDirectoryPath : DocumentDirectoryPath}/downloads`;

export function getAbsolutePath(path: string): string {
  return `${DOWNLOAD_DIRECTORY}/${path}`;
}

function transferFile(request: DownloadRequest): Promise<number> {
  const { url, path, signal, onProgress } = request;
  return new Promise((resolve, reject) => {
    const abortError = new Error(`The download of ${path} was aborted.`);
    if (signal.aborted) {
      reject(abortError);
      return;
    }
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: getAbsolutePath(path),
      // A cached corrupt body would make every retry fail.
      cacheable: false,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    // On iOS the library's promise can stay pending after stopDownload.
    const abortTransfer = () => {
      stopDownload(jobId);
      reject(abortError);
    };
    signal.addEventListener("abort", abortTransfer);
    promise
      .then(({ statusCode }) => resolve(statusCode), reject)
      .finally(() => signal.removeEventListener("abort", abortTransfer));
  });
}

async function deleteFile(path: string): Promise<void> {
  if (await exists(getAbsolutePath(path))) {
    await unlink(getAbsolutePath(path));
  }
}

export const fileStore: FileStore = {
  async downloadFile(request) {
    await mkdir(DOWNLOAD_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    return transferFile(request);
  },
  hasFile: (path) => exists(getAbsolutePath(path)),
  readText: (path) => readFile(getAbsolutePath(path), "utf8"),
  computeSha256: (path) => hash(getAbsolutePath(path), "sha256"),
  async moveFile(sourcePath, targetPath) {
    // iOS rejects a move onto an existing file.
    await deleteFile(targetPath);
    await moveFile(getAbsolutePath(sourcePath), getAbsolutePath(targetPath));
  },
  deleteFile,
};
