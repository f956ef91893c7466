import { createHash } from "node:crypto";
import path from "node:path";

import type {
  DownloadFileOptionsT,
  MkdirOptionsT,
} from "@dr.pogodin/react-native-fs";

export interface FakeResponse {
  statusCode: number;
  body: string;
  /** The transfer never ends, as on iOS after some failures. */
  isStalled?: boolean;
}

/** Stands in for @dr.pogodin/react-native-fs. */
export class FakeFileSystem {
  readonly files = new Map<string, string>();
  readonly directories = new Map<string, MkdirOptionsT>();
  /** By URL. Any other URL fails with a network error. */
  readonly responses = new Map<string, FakeResponse>();
  readonly runningJobIds = new Set<number>();
  private lastJobId = 0;

  constructor(private readonly osName: "android" | "ios") {}

  createLibrary() {
    return {
      DocumentDirectoryPath: "/app/Documents",
      LibraryDirectoryPath: this.osName === "ios" ? "/app/Library" : undefined,
      mkdir: async (directory: string, options: MkdirOptionsT) => {
        this.directories.set(directory, options);
      },
      exists: async (file: string) => this.files.has(file),
      readFile: async (file: string) => this.readFile(file),
      hash: async (file: string, algorithm: string) =>
        createHash(algorithm).update(this.readFile(file)).digest("hex"),
      unlink: async (file: string) => this.removeFile(file),
      moveFile: async (source: string, target: string) => {
        if (this.osName === "ios" && this.files.has(target)) {
          throw new Error(`EEXIST: ${target}`);
        }
        this.files.set(target, this.removeFile(source));
      },
      downloadFile: (options: DownloadFileOptionsT) => {
        const jobId = ++this.lastJobId;
        return { jobId, promise: this.download(jobId, options) };
      },
      stopDownload: (jobId: number) => this.runningJobIds.delete(jobId),
    };
  }

  private readFile(file: string): string {
    const content = this.files.get(file);
    if (content === undefined) {
      throw new Error(`ENOENT: ${file}`);
    }
    return content;
  }

  private removeFile(file: string): string {
    const content = this.readFile(file);
    this.files.delete(file);
    return content;
  }

  /** Resolves whatever the status is. */
  private async download(
    jobId: number,
    { fromUrl, toFile, progress }: DownloadFileOptionsT,
  ) {
    const response = this.responses.get(fromUrl);
    if (response === undefined || !this.directories.has(path.dirname(toFile))) {
      throw new Error(`Cannot download ${fromUrl} to ${toFile}`);
    }
    const bytesWritten = Buffer.byteLength(response.body);
    this.files.set(toFile, response.body);
    progress?.({ jobId, bytesWritten, contentLength: bytesWritten });
    if (response.isStalled) {
      this.runningJobIds.add(jobId);
      await new Promise(() => {});
    }
    return { jobId, statusCode: response.statusCode, bytesWritten };
  }
}
