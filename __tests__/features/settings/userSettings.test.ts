import { updateUserSettings } from "../../../src/features/settings/services/userSettings";
import {
  DEFAULT_USER_SETTINGS,
  type UserSettings,
} from "../../../src/models/settings";
import {
  advanceTo,
  createPhone,
  createUserPhone,
  getContext,
  getPlayingSources,
  getSettings,
  restartApp,
} from "../../support/phone";

const CUSTOM_SETTINGS: UserSettings = {
  explainLang: "fr",
  difficulty: "normal",
  sleepVolume: 0.2,
  theme: "dark",
  hasCompletedOnboarding: true,
};

async function launchWithStoredSettings(json: string) {
  const phone = await createPhone();
  phone.keyValueStore.values.set("settings", json);
  await phone.openApp();
  return phone;
}

test("keeps the settings across a relaunch", async () => {
  const phone = await createUserPhone();
  await updateUserSettings(getContext(phone), CUSTOM_SETTINGS);

  await restartApp(phone);

  expect(getSettings(phone)).toEqual(CUSTOM_SETTINGS);
});

test("takes the default lesson language from the phone", async () => {
  const phone = await createPhone();
  phone.device.locale.languageCodes = ["de", "es"];

  await phone.openApp();

  expect(getSettings(phone).explainLang).toBe("es");
});

test.each<[keyof UserSettings, unknown]>([
  ["explainLang", "xx"],
  ["difficulty", 3],
  ["sleepVolume", 1.5],
  ["theme", null],
  ["theme", undefined],
  ["hasCompletedOnboarding", "yes"],
])("resets only %s when it is stored as %p", async (field, value) => {
  const phone = await launchWithStoredSettings(
    JSON.stringify({ ...CUSTOM_SETTINGS, [field]: value }),
  );

  expect(getSettings(phone)).toEqual({
    ...CUSTOM_SETTINGS,
    [field]: DEFAULT_USER_SETTINGS[field],
  });
});

test.each(["{broken", "null", "[]", ""])(
  "uses the defaults when the stored text is %p",
  async (json) => {
    const phone = await launchWithStoredSettings(json);

    expect(getSettings(phone)).toEqual(DEFAULT_USER_SETTINGS);
  },
);

test("rings with corrupt settings", async () => {
  const phone = await createUserPhone({ alarms: [{}] });
  phone.forceQuit();
  phone.keyValueStore.values.set("settings", "{broken");

  await advanceTo(phone, "2027-01-11T07:00:00Z");

  expect(getPlayingSources(phone)).toEqual(["first_light"]);
});

test("reverts and rejects a change that cannot be stored", async () => {
  const phone = await createUserPhone({ settings: CUSTOM_SETTINGS });
  phone.keyValueStore.isReadOnly = true;

  const update = updateUserSettings(getContext(phone), { theme: "light" });

  await expect(update).rejects.toThrow("the disk is full");
  expect(getSettings(phone)).toEqual(CUSTOM_SETTINGS);
});

test("reverts both of two overlapping changes that fail", async () => {
  const phone = await createUserPhone({ settings: CUSTOM_SETTINGS });
  phone.keyValueStore.isReadOnly = true;

  await Promise.allSettled([
    updateUserSettings(getContext(phone), { theme: "light" }),
    updateUserSettings(getContext(phone), { sleepVolume: 1 }),
  ]);

  expect(getSettings(phone)).toEqual(CUSTOM_SETTINGS);
});

test("keeps a stored change when an overlapping earlier one fails", async () => {
  const phone = await createUserPhone({ settings: CUSTOM_SETTINGS });
  jest
    .spyOn(phone.keyValueStore, "setItem")
    .mockRejectedValueOnce(new Error("The write failed"));

  await Promise.allSettled([
    updateUserSettings(getContext(phone), { theme: "light" }),
    updateUserSettings(getContext(phone), { sleepVolume: 1 }),
  ]);

  expect(getSettings(phone).sleepVolume).toBe(1);
});
