import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { ringChecksAtom } from "../../../src/atoms/device";
import { pressControl } from "../../support/appScreens";
import { buildPack } from "../../support/builders";
import {
  createPhone,
  getContext,
  getSettings,
  startFixtureServer,
} from "../../support/phone";
import { renderApp } from "../../support/renderApp";
import {
  readChosenTopicIds,
  readStoredItems,
  waitForCachedCatalog,
} from "../topics/topicPhone";

const FIRST_TITLE = "Wake up knowing something new";

async function openOfflineApp() {
  const phone = await createPhone();
  await renderApp(phone);
  return phone;
}

function emitKeyboardEvent(name: "keyboardDidShow" | "keyboardDidHide") {
  return act(async () => DeviceEventEmitter.emit(name, {}));
}

// Keyboard keeps its state between tests.
afterEach(() => emitKeyboardEvent("keyboardDidHide"));

function pressContinue() {
  return pressControl("Continue");
}

async function goToDifficulty() {
  await pressContinue();
  await pressControl(/Spanish/, "radio");
  await pressContinue();
}

async function completeSteps() {
  await goToDifficulty();
  await pressContinue();
  await pressContinue();
}

test("stores the language, the topic with its pack and the level", async () => {
  const { server, apiBaseUrl } = await startFixtureServer();
  const pack = buildPack({ explainLang: "fr", title: "Espagnol" });
  server.packs = [pack];
  const phone = await createPhone({ apiBaseUrl });
  await renderApp(phone);

  await pressControl(/Français/, "radio");
  await pressContinue();
  await waitForCachedCatalog(phone);
  await pressControl(/Espagnol/, "radio");
  await screen.findByText(/Ready offline/);
  await pressContinue();
  await pressControl(/Normal/, "radio");
  await pressContinue();
  await pressContinue();

  expect(getSettings(phone)).toMatchObject({
    explainLang: "fr",
    difficulty: "normal",
    hasCompletedOnboarding: true,
  });
  expect(await readChosenTopicIds(phone)).toEqual(["spanish"]);
  expect(await readStoredItems(phone, "spanish")).toEqual(pack.items);
});

test("does not continue without a topic", async () => {
  await openOfflineApp();

  await pressContinue();

  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

test("deselects a topic that the new lesson language does not offer", async () => {
  await openOfflineApp();
  await pressContinue();
  await pressControl(/Spanish/, "radio");
  await pressControl("Back");

  await pressControl(/Español/, "radio");
  await pressContinue();

  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

test("keeps the selected topic when the user goes back", async () => {
  await openOfflineApp();
  await goToDifficulty();

  await pressControl("Back");

  expect(screen.getByRole("radio", { name: /Spanish/ })).toBeChecked();
});

test("hides the title but not the search while the keyboard is open", async () => {
  await openOfflineApp();
  await pressContinue();

  await emitKeyboardEvent("keyboardDidShow");

  expect(screen.queryByText("What would you like to learn?")).toBeNull();
  expect(screen.getByPlaceholderText("Search topics")).toBeVisible();
});

test("offers Retry and other lessons when the download fails", async () => {
  await openOfflineApp();
  await pressContinue();

  await pressControl(/Spanish/, "radio");

  expect(screen.getByRole("button", { name: "Retry: Spanish" })).toBeVisible();
  expect(screen.getByText(/other lessons until Spanish/)).toBeVisible();
});

test("selects Hard after a purchase", async () => {
  await openOfflineApp();
  await goToDifficulty();
  await pressControl(/Hard/, "radio");

  await pressControl("Subscribe");

  expect(screen.getByRole("radio", { name: /Hard/ })).toBeChecked();
});

test("leads to Alarms after a denied permission", async () => {
  const phone = await openOfflineApp();
  phone.permissions.willGrant = false;

  await completeSteps();

  expect(await screen.findByText("No alarms yet")).toBeOnTheScreen();
});

test("warns on Alarms that the denied permission blocks ringing", async () => {
  const phone = await openOfflineApp();
  phone.permissions.willGrant = false;

  await completeSteps();

  expect(
    await screen.findByText("Notifications are off for Wakelore."),
  ).toBeOnTheScreen();
  expect(getContext(phone).store.get(ringChecksAtom)).toContainEqual({
    id: "notifications",
    status: "blocked",
  });
});

test("stays on the last step and shows an error if the topic cannot be saved", async () => {
  const phone = await openOfflineApp();
  phone.sqlDriver.failure = "writes";

  await completeSteps();

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Continue" })).toBeEnabled();
});

test("starts again after the app is quit halfway", async () => {
  const phone = await openOfflineApp();
  await goToDifficulty();
  screen.unmount();
  phone.forceQuit();

  await renderApp(phone);

  expect(screen.getByText(FIRST_TITLE)).toBeVisible();
});
