import { execFileSync } from "node:child_process";
import { statSync } from "node:fs";

import {
  buildReleaseBundle,
  type Platform,
  PLATFORMS,
} from "./buildReleaseBundle";

const OUTPUT_DIRECTORY = "build/bundles";
const MAX_BYTECODE_SIZE = 4_200_000;

const HERMESC_DIRECTORY =
  process.platform === "darwin" ? "osx-bin" : "linux64-bin";
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

/** Compiles a release bundle to Hermes bytecode, and returns its problems. */
function checkBundle(platform: Platform): string[] {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  const sources = buildReleaseBundle(platform, bundlePath);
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

  const problems = sources
    .filter((source) => source.startsWith("dev/"))
    .map((source) => `The ${platform} release bundle contains ${source}`);
  if (size > MAX_BYTECODE_SIZE) {
    problems.push(
      `The ${platform} bytecode has ${size} bytes; MAX_BYTECODE_SIZE is ${MAX_BYTECODE_SIZE}`,
    );
  }
  return problems;
}

const problems = PLATFORMS.flatMap(checkBundle);
if (problems.length > 0) {
  console.error(problems.join("\n"));
  process.exit(1);
}
