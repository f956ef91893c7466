import { launchAdapters } from "../../phone/simulatedPhone";

test("a connection after being offline emits networkReconnected", async () => {
  const { phone, events } = await launchAdapters("android");

  await phone.perform(() => phone.services.setConnected(true));

  expect(events).toEqual(["networkReconnected"]);
});

test("a change from one connection to another emits nothing", async () => {
  const { phone, events } = await launchAdapters("android");
  await phone.perform(() => phone.services.setConnected(true));
  const eventCount = events.length;

  await phone.perform(() => phone.services.setConnected(true));

  expect(events).toHaveLength(eventCount);
});
