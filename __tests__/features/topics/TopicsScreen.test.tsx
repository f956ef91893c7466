import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { landingScreenAtom } from "../../../src/atoms/navigation";
import { pressControl } from "../../support/appScreens";
import { buildPack } from "../../support/builders";
import { renderApp } from "../../support/renderApp";
import {
  createTopicPhone,
  FRENCH,
  readChosenTopicIds,
  SPANISH,
  waitForCachedCatalog,
} from "./topicPhone";

const TWO_TOPICS = { isPro: true, packs: [SPANISH, FRENCH] };

async function openTopics(options?: Parameters<typeof createTopicPhone>[0]) {
  const { server, phone, context } = await createTopicPhone(options);
  phone.keyValueStore.values.delete("topicCatalogs");
  context.store.set(landingScreenAtom, "topics");
  await renderApp(phone);
  await waitForCachedCatalog(phone);
  return { server, phone };
}

function getCheckbox(title: string) {
  return screen.getByRole("checkbox", { name: new RegExp(title) });
}

describe("a topic's status", () => {
  test("is the lesson count at the user's level before the download", async () => {
    await openTopics();

    expect(getCheckbox("French")).toHaveTextContent(/10 lessons/);
  });

  test("is the count of lessons left once it is downloaded", async () => {
    await openTopics({ solvedDays: [{ date: "2027-01-10" }] });

    expect(getCheckbox("Spanish")).toHaveTextContent(/Ready offline · 9 left/);
  });

  test("is complete when no lesson is left at the level", async () => {
    await openTopics({
      packs: [buildPack({ itemCountPerLevel: 1 })],
      solvedDays: [{ date: "2027-01-10" }],
    });

    expect(getCheckbox("Spanish")).toHaveTextContent(/Complete at this level/);
  });

  test("is paused after a lapse, except for the first-added topic", async () => {
    await openTopics({ packs: [SPANISH, FRENCH] });

    expect(getCheckbox("French")).toHaveTextContent(/Paused without Pro/);
    expect(getCheckbox("Spanish")).toHaveTextContent(/Ready offline/);
  });
});

test("updates a topic that has a newer version", async () => {
  await openTopics({
    serverPacks: [buildPack({ packVersion: 2, itemCountPerLevel: 20 })],
  });

  await pressControl("Update: Spanish");

  expect(await screen.findByText(/Ready offline · 20 left/)).toBeVisible();
});

test("shows only the topics that match the search", async () => {
  await openTopics();

  fireEvent.changeText(screen.getByPlaceholderText("Search topics"), "PYTHÖN");

  expect(screen.getAllByRole("checkbox")).toEqual([getCheckbox("Python")]);
});

test("shows No topics found when no topic matches the search", async () => {
  await openTopics();

  fireEvent.changeText(screen.getByPlaceholderText("Search topics"), "zzz");

  expect(screen.getByText("No topics found")).toBeVisible();
});

describe("with Pro", () => {
  async function failFrenchDownload() {
    const { server } = await openTopics({ isPro: true });
    server.setFault({ type: "status", status: 500 });
    await pressControl(/French/, "checkbox");
    await screen.findByText("Couldn’t reach Wakelore.");
    return server;
  }

  test("leaves a topic unchecked when its download fails", async () => {
    await failFrenchDownload();

    expect(getCheckbox("French")).not.toBeChecked();
  });

  test("checks a topic after Retry has completed its download", async () => {
    const server = await failFrenchDownload();
    server.setFault(null);

    await pressControl("Retry: French");

    await waitFor(() => expect(getCheckbox("French")).toBeChecked());
  });

  test("removes a topic that no alarm uses without a confirmation", async () => {
    const { phone } = await openTopics(TWO_TOPICS);

    await pressControl(/French/, "checkbox");

    expect(await readChosenTopicIds(phone)).toEqual(["spanish"]);
  });

  test("asks before it moves the alarms of a removed topic", async () => {
    await openTopics({ ...TWO_TOPICS, alarms: [{}] });

    await pressControl(/Spanish/, "checkbox");

    expect(screen.getByText(/One alarm will teach French/)).toBeOnTheScreen();
  });

  test("removes a topic that an alarm uses after the confirmation", async () => {
    const { phone } = await openTopics({ ...TWO_TOPICS, alarms: [{}] });
    await pressControl(/Spanish/, "checkbox");

    await pressControl("Remove topic");

    expect(await readChosenTopicIds(phone)).toEqual(["french"]);
  });

  test("keeps the topic checked and shows an error if the removal cannot be saved", async () => {
    const { phone } = await openTopics(TWO_TOPICS);
    phone.sqlDriver.failure = "writes";

    await pressControl(/French/, "checkbox");

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(getCheckbox("French")).toBeChecked();
  });
});

describe("without Pro", () => {
  test("does not remove the last topic", async () => {
    await openTopics();

    await pressControl(/Spanish/, "checkbox");

    expect(screen.getByText(/at least one topic/)).toBeOnTheScreen();
    expect(getCheckbox("Spanish")).toBeChecked();
  });

  test("adds the second topic after a purchase", async () => {
    await openTopics();
    await pressControl(/French/, "checkbox");

    await pressControl("Subscribe");

    await waitFor(() => expect(getCheckbox("French")).toBeChecked());
  });

  test("opens the paywall for a paused topic", async () => {
    await openTopics({ packs: [SPANISH, FRENCH] });

    await pressControl(/French/, "checkbox");

    expect(screen.getByText("Learn more topics with Pro")).toBeOnTheScreen();
  });

  test("replaces the topic through Change topic", async () => {
    const { phone } = await openTopics();
    await pressControl("Change topic");
    await pressControl(/Python/, "radio");
    await screen.findByRole("button", { name: /^Switch to/, disabled: false });

    await pressControl("Switch to Python");

    expect(await readChosenTopicIds(phone)).toEqual(["python"]);
  });

  test("cannot switch to a topic whose download failed", async () => {
    const { phone } = await openTopics();
    phone.isOnline = false;
    await pressControl("Change topic");

    await pressControl(/Python/, "radio");

    expect(screen.getByRole("button", { name: "Retry: Python" })).toBeVisible();
    expect(screen.getByRole("button", { name: /^Switch to/ })).toBeDisabled();
  });
});
