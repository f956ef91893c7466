import "./previewApi";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/core/time/durations";
import type { FakePhone } from "../fakes/FakePhone";

type Control = (phone: FakePhone) => unknown;

const STATUS_INTERVAL_MS = 250;

const CONTROL_GROUPS: Record<string, Record<string, Control>> = {
  Clock: {
    "Fire the next alarm": (phone) =>
      phone.clock.advanceTo(phone.triggerScheduler.getPendingTimes()[0] ?? 0),
    "+1 min": (phone) => phone.clock.advanceBy(MINUTE_MS),
    "+15 min": (phone) => phone.clock.advanceBy(15 * MINUTE_MS),
    "+1 h": (phone) => phone.clock.advanceBy(HOUR_MS),
    "+1 day": (phone) => phone.clock.advanceBy(DAY_MS),
  },
  App: {
    "Silence the ring": (phone) => phone.pressVolumeKey(),
    "Leave the app": (phone) => phone.leaveApp(),
    "Force-quit": (phone) => phone.forceQuit(),
    Reinstall: () =>
      document
        .querySelector("iframe")
        ?.setAttribute("src", "./phone.html?reinstall"),
  },
  Network: {
    "Go offline": (phone) => setOnline(phone, false),
    "Go online": (phone) => setOnline(phone, true),
  },
  Permission: {
    Deny: (phone) => setPermission(phone, false),
    Allow: (phone) => setPermission(phone, true),
  },
  Subscription: {
    Subscribed: (phone) => {
      phone.billing.subscribe();
      return emitForeground(phone);
    },
    Lapsed: (phone) => {
      phone.billing.lapse();
      return emitForeground(phone);
    },
  },
  "Next purchase": {
    Succeeds: (phone) => (phone.billing.purchaseOutcome = "success"),
    "Is cancelled": (phone) => (phone.billing.purchaseOutcome = "cancel"),
    Fails: (phone) => (phone.billing.purchaseOutcome = "error"),
  },
};

async function setOnline(phone: FakePhone, isOnline: boolean): Promise<void> {
  phone.isOnline = isOnline;
  phone.billing.isStoreAvailable = isOnline;
  if (isOnline) {
    await phone.device.emit("networkReconnected");
  }
}

async function setPermission(
  phone: FakePhone,
  isGranted: boolean,
): Promise<void> {
  phone.permissions.willGrant = isGranted;
  await phone.permissions.requestAlarmPermissions();
  await emitForeground(phone);
}

/** The app rereads the OS and the store when the user comes back from them. */
function emitForeground(phone: FakePhone): Promise<void> {
  return phone.device.emit("enteredForeground");
}

function formatPhoneStatus({
  audioPlayer,
  clock,
  isOnline,
  triggerScheduler,
}: FakePhone): string {
  const sounds = audioPlayer.playingSounds.map(
    ({ source, volume }) => `${source} at ${Math.round(volume * 100)}%`,
  );
  return [
    new Date(clock.getNowMs()).toLocaleString(),
    `${isOnline ? "Online" : "Offline"}, ${triggerScheduler.getPendingTimes().length} pending triggers`,
    sounds.length > 0 ? `Playing ${sounds.join(", ")}` : "Silent",
  ].join("\n");
}

function getPhone(): FakePhone | undefined {
  return document.querySelector("iframe")?.contentWindow?.phone;
}

function createElement<Tag extends "button" | "legend">(
  tag: Tag,
  textContent: string,
) {
  return Object.assign(document.createElement(tag), { textContent });
}

for (const [title, controls] of Object.entries(CONTROL_GROUPS)) {
  const fieldset = document.createElement("fieldset");
  fieldset.append(createElement("legend", title));
  for (const [label, control] of Object.entries(controls)) {
    const button = createElement("button", label);
    button.onclick = () => control(getPhone()!);
    fieldset.append(button);
  }
  document.getElementById("controls")!.append(fieldset);
}

setInterval(() => {
  const phone = getPhone();
  document.getElementById("status")!.textContent = phone
    ? formatPhoneStatus(phone)
    : "Starting";
}, STATUS_INTERVAL_MS);
