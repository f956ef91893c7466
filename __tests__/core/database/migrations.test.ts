import { migrateDatabase } from "../../../src/core/database/migrations";
import { createPhone } from "../../support/phone";

test("a new database reaches the current user_version", async () => {
  const { sqlDriver } = await createPhone();

  await migrateDatabase(sqlDriver);

  expect(await sqlDriver.query("PRAGMA user_version")).toEqual([
    { user_version: 1 },
  ]);
});

test("a current database opens without a write", async () => {
  const { sqlDriver } = await createPhone();
  await migrateDatabase(sqlDriver);
  sqlDriver.failure = "writes";

  await expect(migrateDatabase(sqlDriver)).resolves.toBeUndefined();
});

test("a failed migration is rolled back", async () => {
  const { sqlDriver } = await createPhone();
  await sqlDriver.executeBatch([{ sql: "CREATE TABLE dayRecords (id)" }]);

  await expect(migrateDatabase(sqlDriver)).rejects.toThrow("already exists");

  expect(await sqlDriver.query("SELECT name FROM sqlite_master")).toEqual([
    { name: "dayRecords" },
  ]);
});
