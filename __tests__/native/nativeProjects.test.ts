import { spawnSync } from "node:child_process";
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { CHANNEL_SOUNDS } from "../../dev/fakes/libraries/FakeAndroidNotifee";
import { RING_SOUNDS } from "../../src/models/alarm";

const ANDROID_MAIN = "android/app/src/main";
const KOTLIN_ALARM = `${ANDROID_MAIN}/java/com/wakelore/app/alarm`;

function findAll(file: string, pattern: RegExp): string[] {
  return [...readFileSync(file, "utf8").matchAll(pattern)].map(
    (match) => match[1] ?? "",
  );
}

test("Kotlin creates the channels that the adapters are tested against", () => {
  const file = `${KOTLIN_ALARM}/NotificationChannels.kt`;
  const [prefix] = findAll(file, /RING_CHANNEL_ID_PREFIX = "(\w+)"/g);

  const channelIds = [
    ...findAll(file, /"(\w+)" to R\.string/g).map((sound) => prefix + sound),
    ...findAll(file, /NotificationChannel\("(\w+)"/g),
  ];

  expect(channelIds).toEqual([...CHANNEL_SOUNDS.keys()]);
});

test("every ring sound is kept from resource shrinking", () => {
  expect(
    findAll(
      `${ANDROID_MAIN}/res/raw/com_wakelore_app_keep.xml`,
      /@raw\/(\w+)/g,
    ),
  ).toEqual(RING_SOUNDS);
});

test("Kotlin starts the headless task that JavaScript registers", () => {
  expect(
    findAll(`${KOTLIN_ALARM}/SystemChangeReceiver.kt`, /TASK_NAME = "(\w+)"/g),
  ).toEqual(
    findAll(
      "src/core/platform/phone/android/createAndroidAdapters.ts",
      /SYSTEM_CHANGED_TASK = "(\w+)"/g,
    ),
  );
});

test("Info.plist names the scene delegate that Swift declares", () => {
  expect(
    findAll("ios/Wakelore/Info.plist", /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g),
  ).toEqual(
    findAll(
      "ios/Wakelore/SceneDelegate.swift",
      /class (\w+): .*UIWindowSceneDelegate/g,
    ),
  );
});

test.each(["backup_rules", "data_extraction_rules"])(
  "%s includes only the database and the settings",
  (name) => {
    const [databaseName] = findAll(
      "src/core/platform/phone/sqlDriver.ts",
      /name: "(.+?)"/g,
    );

    const paths = findAll(
      `${ANDROID_MAIN}/res/xml/${name}.xml`,
      /<include .*path="(.+?)(?:-wal)?"/g,
    );

    expect(new Set(paths)).toEqual(new Set([databaseName, "AsyncStorage"]));
  },
);

describe.each(["es", "fr"])("%s", (language) => {
  test("has every Android string", () => {
    const listNames = (directory: string) =>
      findAll(`${ANDROID_MAIN}/res/${directory}/strings.xml`, /name="(\w+)">/g);

    expect(listNames(`values-${language}`)).toEqual(listNames("values"));
  });

  test.each(["InfoPlist", "Localizable"])(
    "has every iOS string of %s",
    (table) => {
      const listKeys = (code: string) =>
        findAll(`ios/Wakelore/${code}.lproj/${table}.strings`, /^"(.+?)" =/gm);

      expect(listKeys(language)).toEqual(listKeys("en"));
    },
  );
});

test.each([
  { configuration: "Release", url: "https://api.wakelore.test", exitCode: 0 },
  { configuration: "Release", url: "http://api.wakelore.test", exitCode: 1 },
  { configuration: "Release", url: "", exitCode: 1 },
  { configuration: "Debug", url: "", exitCode: 0 },
])(
  "the iOS $configuration build exits with $exitCode for API_BASE_URL=$url",
  ({ configuration, url, exitCode }) => {
    const projectDirectory = mkdtempSync(path.join(tmpdir(), "wakelore-env-"));
    mkdirSync(`${projectDirectory}/ios`);
    writeFileSync(`${projectDirectory}/.env`, `API_BASE_URL=${url}\n`);

    const { status } = spawnSync("sh", ["ios/scripts/check-api-base-url.sh"], {
      env: {
        ...process.env,
        CONFIGURATION: configuration,
        SRCROOT: `${projectDirectory}/ios`,
      },
    });

    rmSync(projectDirectory, { recursive: true });
    expect(status).toBe(exitCode);
  },
);
