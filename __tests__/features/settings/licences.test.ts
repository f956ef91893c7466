import { dependencies } from "../../../package.json";
import licences from "../../../src/generated/licences.json";

const workNames = licences.works.map(({ name }) => name);

test("lists every production dependency and font", () => {
  expect(workNames).toEqual(
    expect.arrayContaining([
      ...Object.keys(dependencies),
      "Figtree",
      "Fraunces",
      "Material Design Icons",
    ]),
  );
});

test("lists no build tool", () => {
  expect(workNames.filter((name) => /^(metro|jest|vite)$/.test(name))).toEqual(
    [],
  );
});

test("has a licence name and text for every work", () => {
  const incompleteWorks = licences.works.filter(
    ({ licence, textIndex }) => !licence || !licences.texts[textIndex],
  );

  expect(incompleteWorks).toEqual([]);
});
