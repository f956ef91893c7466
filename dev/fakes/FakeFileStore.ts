import type {
  DownloadRequest,
  FileStore,
} from "../../src/core/platform/dependencies";

/** Downloads over real HTTP into memory. Like the phone, it keeps an error's body. */
export class FakeFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array<ArrayBuffer>>();

  async downloadFile({
    url,
    path,
    signal,
    onProgress,
  }: DownloadRequest): Promise<number> {
    this.files.set(path, new Uint8Array());
    const response = await fetch(url, { signal });
    const bytes = new Uint8Array(await response.arrayBuffer());
    onProgress(bytes.length);
    this.files.set(path, bytes);
    return response.status;
  }

  async hasFile(path: string): Promise<boolean> {
    return this.files.has(path);
  }

  async readText(path: string): Promise<string> {
    return new TextDecoder().decode(this.readBytes(path));
  }

  async computeSha256(path: string): Promise<string> {
    const digest = await crypto.subtle.digest("SHA-256", this.readBytes(path));
    return Array.from(new Uint8Array(digest), (byte) =>
      byte.toString(16).padStart(2, "0"),
    ).join("");
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    this.files.set(targetPath, this.readBytes(sourcePath));
    this.files.delete(sourcePath);
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  readBytes(path: string): Uint8Array<ArrayBuffer> {
    const bytes = this.files.get(path);
    if (bytes === undefined) {
      throw new Error(`No file at path "${path}"`);
    }
    return bytes;
  }
}
