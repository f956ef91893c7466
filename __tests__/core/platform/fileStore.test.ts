import type { FakeResponse } from "../../../dev/fakes/libraries/FakeFileSystem";
import { launchAdapters } from "../../phone/simulatedPhone";

const URL = "https://api.wakelore.test/packs";

async function launchWithResponse(
  response: FakeResponse = { statusCode: 200, body: "abc" },
) {
  const {
    phone,
    dependencies: { fileStore },
  } = await launchAdapters("iosNotifications");
  phone.fileSystem.responses.set(URL, response);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const download = (path: string) =>
    fileStore.downloadFile({
      url: URL,
      path,
      signal: controller.signal,
      onProgress,
    });
  return { phone, fileStore, controller, onProgress, download };
}

test("a download stores the body and reports its progress", async () => {
  const { fileStore, onProgress, download } = await launchWithResponse();

  expect(await download("pack.tmp")).toBe(200);

  expect(await fileStore.readText("pack.tmp")).toBe("abc");
  expect(onProgress).toHaveBeenCalledWith(3);
});

test("computeSha256 returns lower-case hexadecimal", async () => {
  const { fileStore, download } = await launchWithResponse();

  await download("pack.tmp");

  expect(await fileStore.computeSha256("pack.tmp")).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});

test("an HTTP error resolves with its status", async () => {
  const { download } = await launchWithResponse({ statusCode: 500, body: "" });

  expect(await download("pack.tmp")).toBe(500);
});

test("aborting stops a stalled transfer and rejects", async () => {
  const { phone, controller, download } = await launchWithResponse({
    statusCode: 200,
    body: "a",
    isStalled: true,
  });
  const result = download("pack.tmp");
  await phone.advanceBy(15_000);

  controller.abort();

  await expect(result).rejects.toThrow("aborted");
  expect(phone.fileSystem.runningJobIds.size).toBe(0);
});

test("an aborted signal starts no transfer", async () => {
  const { fileStore, controller, download } = await launchWithResponse();

  controller.abort();

  await expect(download("pack.tmp")).rejects.toThrow("aborted");
  expect(await fileStore.hasFile("pack.tmp")).toBe(false);
});

test("moveFile replaces an existing file", async () => {
  const { phone, fileStore, download } = await launchWithResponse();
  await download("rain.wav");
  phone.fileSystem.responses.set(URL, { statusCode: 200, body: "new" });
  await download("rain.tmp");

  await fileStore.moveFile("rain.tmp", "rain.wav");

  expect(await fileStore.readText("rain.wav")).toBe("new");
  expect(await fileStore.hasFile("rain.tmp")).toBe(false);
});

test("deleteFile ignores a missing file", async () => {
  const { fileStore } = await launchWithResponse();

  await expect(fileStore.deleteFile("missing")).resolves.toBeUndefined();
});

test("downloads are excluded from iOS backups", async () => {
  const { phone, download } = await launchWithResponse();

  await download("pack.tmp");

  expect([...phone.fileSystem.directories.values()]).toEqual([
    { NSURLIsExcludedFromBackupKey: true },
  ]);
});
