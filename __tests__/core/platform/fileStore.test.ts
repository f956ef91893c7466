import type { FakeResponse } from "../../../dev/fakes/libraries/FakeFileSystem";
import { launchAdapters } from "../../phone/simulatedPhone";

const PACK_URL = "https://api.wakelore.test/packs";

async function launchWithResponse(
  response: FakeResponse = { statusCode: 200, body: "abc" },
) {
  const {
    phone,
    dependencies: { fileStore },
  } = await launchAdapters("iosNotifications");
  phone.fileSystem.responses.set(PACK_URL, response);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const downloadPack = (path: string) =>
    fileStore.downloadFile({
      url: PACK_URL,
      path,
      signal: controller.signal,
      onProgress,
    });
  return { phone, fileStore, controller, onProgress, downloadPack };
}

test("a download stores the body", async () => {
  const { fileStore, downloadPack } = await launchWithResponse();

  const status = await downloadPack("pack.tmp");

  expect(status).toBe(200);
  expect(await fileStore.readText("pack.tmp")).toBe("abc");
});

test("a download reports its progress in bytes", async () => {
  const { onProgress, downloadPack } = await launchWithResponse();

  await downloadPack("pack.tmp");

  expect(onProgress).toHaveBeenCalledWith(3);
});

test("computeSha256 returns lower-case hexadecimal", async () => {
  const { fileStore, downloadPack } = await launchWithResponse();

  await downloadPack("pack.tmp");

  expect(await fileStore.computeSha256("pack.tmp")).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});

test("an HTTP error resolves with its status", async () => {
  const { downloadPack } = await launchWithResponse({
    statusCode: 500,
    body: "",
  });

  expect(await downloadPack("pack.tmp")).toBe(500);
});

test("aborting stops a stalled transfer and rejects", async () => {
  const { phone, controller, downloadPack } = await launchWithResponse({
    statusCode: 200,
    body: "a",
    isStalled: true,
  });
  const result = downloadPack("pack.tmp");
  await phone.advanceBy(15_000);

  controller.abort();

  await expect(result).rejects.toThrow("aborted");
  expect(phone.fileSystem.runningJobIds.size).toBe(0);
});

test("an aborted signal starts no transfer", async () => {
  const { fileStore, controller, downloadPack } = await launchWithResponse();

  controller.abort();

  await expect(downloadPack("pack.tmp")).rejects.toThrow("aborted");
  expect(await fileStore.hasFile("pack.tmp")).toBe(false);
});

test("moveFile replaces an existing file", async () => {
  const { phone, fileStore, downloadPack } = await launchWithResponse();
  await downloadPack("rain.wav");
  phone.fileSystem.responses.set(PACK_URL, { statusCode: 200, body: "new" });
  await downloadPack("rain.tmp");

  await fileStore.moveFile("rain.tmp", "rain.wav");

  expect(await fileStore.readText("rain.wav")).toBe("new");
  expect(await fileStore.hasFile("rain.tmp")).toBe(false);
});

test("deleteFile ignores a missing file", async () => {
  const { fileStore } = await launchWithResponse();

  await expect(fileStore.deleteFile("missing")).resolves.toBeUndefined();
});

test("downloads are excluded from iOS backups", async () => {
  const { phone, downloadPack } = await launchWithResponse();

  await downloadPack("pack.tmp");

  expect([...phone.fileSystem.directories.values()]).toEqual([
    { NSURLIsExcludedFromBackupKey: true },
  ]);
});
