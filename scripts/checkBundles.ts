import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, statSync } from "node:fs";
import { resolve } from "node:path";

const OUTPUT_DIRECTORY = "build/bundles";
const MAX_BYTECODE_SIZE = 5_160_000;

const HERMESC_DIRECTORY =
  process.platform === "darwin" ? "osx-bin" : "linux64-bin";
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

/** Builds a release bundle as the native builds do, and returns its problems. */
function checkBundle(platform: "android" | "ios"): string[] {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  execFileSync("node_modules/.bin/react-native", [
    "bundle",
    `--platform=${platform}`,
    "--entry-file=index.js",
    "--dev=false",
    "--minify=false",
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  execFileSync(HERMESC_PATH, [
    "-O",
    "-w",
    "-emit-binary",
    "-output-source-map",
    "-out",
    bytecodePath,
    bundlePath,
  ]);

  const { size } = statSync(bytecodePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, "utf8"),
  );
  const problems = sources
    .filter((source) => resolve(source).startsWith(`${resolve("dev")}/`))
    .map((source) => `The ${platform} release bundle contains ${source}`);
  if (size > MAX_BYTECODE_SIZE) {
    problems.push(
      `The ${platform} bytecode has ${size} bytes; MAX_BYTECODE_SIZE is ${MAX_BYTECODE_SIZE}`,
    );
  }
  return problems;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const problems = [...checkBundle("android"), ...checkBundle("ios")];
if (problems.length > 0) {
  console.error(problems.join("\n"));
  process.exit(1);
}
