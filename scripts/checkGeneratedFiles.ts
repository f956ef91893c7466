import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";

function readGeneratedFiles(): Map<string, string> {
  const paths = [
    "server/openapi.json",
    ...readdirSync("src/generated").map((name) => `src/generated/${name}`),
  ];
  return new Map(paths.map((path) => [path, readFileSync(path, "utf8")]));
}

const previousContents = readGeneratedFiles();
execFileSync("npm", ["run", "--silent", "generate"], { stdio: "inherit" });

const stalePaths = [...readGeneratedFiles()]
  .filter(([path, content]) => content !== previousContents.get(path))
  .map(([path]) => path);
if (stalePaths.length > 0) {
  console.error(
    `Regenerated stale files; commit them: ${stalePaths.join(", ")}`,
  );
  process.exit(1);
}
