import "@testing-library/react-native/dont-cleanup-after-each";

import { cleanupAsync, configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// The automatic cleanup yields to the event loop before it unmounts, so a
// library's pending timer can update the tree outside act(). This one unmounts first.
afterEach(cleanupAsync);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

/** Warnings that libraries raise about their own code. Any other one is printed. */
const LIBRARY_WARNINGS = [
  // @gorhom/bottom-sheet
  "Dependencies should only be used on the web",
  "Couldn't find the scrollable node handle id",
  // react-native-modal
  "InteractionManager has been deprecated",
];
const printWarning = console.warn;
console.warn = (...values) => {
  if (!LIBRARY_WARNINGS.some((text) => String(values[0]).includes(text))) {
    printWarning(...values);
  }
};
