import { act, render } from "@testing-library/react-native";

import type { FakePhone } from "../../dev/fakes/FakePhone";
import { AppRoot } from "../../src/app/AppRoot";

/** Opens the app on the phone and renders all of it, with nothing of the app mocked. */
export async function renderApp(phone: FakePhone) {
  render(<AppRoot context={await phone.openApp()} />);
  await act(async () => {});
}
