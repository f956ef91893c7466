import { launchAdapters } from "../../phone/simulatedPhone";

const OPTIONS = { volume: 0.8, onError: () => {} };

describe.each([
  { profile: "android", ringCategory: "Alarm" },
  { profile: "iosNotifications", ringCategory: "Playback" },
] as const)("$profile", ({ profile, ringCategory }) => {
  test("a ring sound loops in a category that silent mode does not mute", async () => {
    const { phone, dependencies } = await launchAdapters(profile);

    await dependencies.audioPlayer.playRingSound("marimba", OPTIONS);

    expect(phone.sound.playingPlayers).toMatchObject([
      { name: "marimba", category: ringCategory, isLooping: true, volume: 0.8 },
    ]);
  });

  test("a downloaded file loops as media, even after a ring", async () => {
    const {
      phone,
      dependencies: { audioPlayer, fileStore },
    } = await launchAdapters(profile);
    const url = "https://api.wakelore.test/sounds/rain";
    phone.fileSystem.responses.set(url, { statusCode: 200, body: "RIFF" });
    await fileStore.downloadFile({
      url,
      path: "rain.wav",
      signal: new AbortController().signal,
      onProgress: () => {},
    });
    (await audioPlayer.playRingSound("marimba", OPTIONS)).stop();

    await audioPlayer.playFile("rain.wav", OPTIONS);

    expect(phone.sound.playingPlayers).toMatchObject([
      { name: "rain", category: "Playback", isLooping: true },
    ]);
  });

  test("setVolume reaches the player", async () => {
    const { phone, dependencies } = await launchAdapters(profile);
    const playback = await dependencies.audioPlayer.playRingSound(
      "marimba",
      OPTIONS,
    );

    playback.setVolume(0.25);

    expect(phone.sound.playingPlayers).toMatchObject([{ volume: 0.25 }]);
  });

  test("stop releases the player once", async () => {
    const { phone, dependencies } = await launchAdapters(profile);
    const playback = await dependencies.audioPlayer.playRingSound(
      "marimba",
      OPTIONS,
    );

    playback.stop();
    playback.stop();

    expect(phone.nativeCalls.filter((name) => name === "release")).toHaveLength(
      1,
    );
    expect(phone.sound.players.size).toBe(0);
  });

  test("a missing file rejects", async () => {
    const { dependencies } = await launchAdapters(profile);

    await expect(
      dependencies.audioPlayer.playFile("missing.wav", OPTIONS),
    ).rejects.toThrow("Cannot load");
  });

  test("an error while looping calls onError and releases the player", async () => {
    const { phone, dependencies } = await launchAdapters(profile);
    const onError = jest.fn();
    await dependencies.audioPlayer.playRingSound("marimba", {
      volume: 1,
      onError,
    });

    phone.sound.failPlayback();

    expect(onError).toHaveBeenCalledTimes(1);
    expect(phone.sound.players.size).toBe(0);
  });
});

test("playRingSound rejects when iOS refuses audio in the background", async () => {
  const { phone, dependencies } = await launchAdapters("iosNotifications");

  await phone.leaveApp();

  await expect(
    dependencies.audioPlayer.playRingSound("marimba", OPTIONS),
  ).rejects.toThrow("not playing");
  expect(phone.sound.players.size).toBe(0);
});
