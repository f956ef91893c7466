import { launchAdapters } from "../../phone/simulatedPhone";

afterEach(() => jest.restoreAllMocks());

test("a report keeps the operation, the type and the stack, but not the message", async () => {
  const { phone, dependencies } = await launchAdapters("android");

  dependencies.crashReporter.reportError(
    new SyntaxError('Unexpected "madrugar"\n    at madrugar'),
    "import pack",
  );

  const [report] = phone.services.crashReports;
  expect(report?.message).toBe("import pack failed with SyntaxError");
  expect(report?.stack).toContain("crashReporter.test.ts");
  expect(report?.stack).not.toContain("madrugar");
});

test("a thrown value that is not an Error is omitted from the report", async () => {
  const { phone, dependencies } = await launchAdapters("android");

  dependencies.crashReporter.reportError({ term: "madrugar" }, "import pack");

  expect(phone.services.crashReports).toMatchObject([
    { message: "import pack failed" },
  ]);
});

test("a build without Firebase starts and logs its errors locally", async () => {
  const { phone, dependencies } = await launchAdapters("android");
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  phone.killProcess();
  phone.services.isFirebaseConfigured = false;
  await phone.openApp();

  dependencies.crashReporter.reportError(
    new Error("disk full"),
    "commit state",
  );

  expect(warn).toHaveBeenCalledTimes(1);
  expect(phone.services.crashReports).toEqual([]);
});
