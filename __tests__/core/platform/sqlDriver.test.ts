import { launchAdapters } from "../../phone/simulatedPhone";

async function launchWithSchema() {
  const {
    dependencies: { sqlDriver },
  } = await launchAdapters("android");
  await sqlDriver.executeBatch([
    { sql: "CREATE TABLE topics (id INTEGER PRIMARY KEY, title TEXT)" },
    { sql: "CREATE TABLE items (topicId INTEGER REFERENCES topics (id))" },
  ]);
  return sqlDriver;
}

test("the database does not open until the first statement", async () => {
  const { phone } = await launchAdapters("android");

  expect(phone.nativeCalls).not.toContain("open");
});

test("a query returns the rows that a batch wrote", async () => {
  const sqlDriver = await launchWithSchema();

  await sqlDriver.executeBatch([
    { sql: "INSERT INTO topics VALUES (?, ?)", parameters: [1, null] },
  ]);

  expect(
    await sqlDriver.query("SELECT * FROM topics WHERE id = ?", [1]),
  ).toEqual([{ id: 1, title: null }]);
});

test("a batch that breaks a foreign key rejects and rolls back", async () => {
  const sqlDriver = await launchWithSchema();

  const batch = sqlDriver.executeBatch([
    { sql: "INSERT INTO topics VALUES (1, 'Spanish')" },
    { sql: "INSERT INTO items VALUES (2)" },
  ]);

  await expect(batch).rejects.toMatchObject({ name: "SqlError19" });
  expect(await sqlDriver.query("SELECT * FROM topics")).toEqual([]);
});

test("a failed query rejects and does not block the next", async () => {
  const sqlDriver = await launchWithSchema();

  await expect(sqlDriver.query("SELECT * FROM missing")).rejects.toThrow();

  expect(await sqlDriver.query("SELECT 1 AS value")).toEqual([{ value: 1 }]);
});

test("a failed open rejects, and the next statement opens again", async () => {
  const {
    phone,
    dependencies: { sqlDriver },
  } = await launchAdapters("android");
  phone.sqlite.failure = "open";
  await expect(sqlDriver.query("SELECT 1")).rejects.toThrow();

  phone.sqlite.failure = "none";

  expect(await sqlDriver.query("SELECT 1 AS value")).toEqual([{ value: 1 }]);
});

test("iOS stores the database in a location that is backed up", async () => {
  const { phone, dependencies } = await launchAdapters("alarmKit");

  await dependencies.sqlDriver.query("SELECT 1");

  expect(phone.sqlite.openedLocation).toBe("libs");
});
