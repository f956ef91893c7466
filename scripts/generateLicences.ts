/**
 * Writes the licence list of the About screen: the direct dependencies, every package
 * that Metro puts in a release bundle, the fonts and the icons. The lock file's production
 * packages would also include React Native's build tools, which do not ship.
 */
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import {
  buildReleaseBundle,
  type Platform,
  PLATFORMS,
} from "./buildReleaseBundle";

const OUTPUT_PATH = "src/generated/licences.json";
const BUNDLE_DIRECTORY = "build/licences";
const FONT_DIRECTORY = "assets/fonts";

const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENCE_FILE_NAME = /^licen[cs]e(\.(md|txt))?$/i;
const COPYRIGHT_LINE = /^[ \t]*Copyright (\(c\)|©|\d{4}).*$/gim;
const TITLE_LINE = /^[#\s(]*(The )?MIT Licen[cs]e[ ()MIT:]*$/im;

interface Work {
  name: string;
  /** An SPDX identifier. */
  licence: string;
  /** The copyright lines, or without a licence file the author or the home page. */
  notice: string;
  /** The licence without the notice. Undefined if the work has no licence file. */
  text?: string;
}

const ICON_SET: Work = {
  name: "Material Design Icons",
  licence: "Apache-2.0",
  notice: "Pictogrammers",
  text: "Licensed under the Apache License, Version 2.0. You may obtain a copy of the License at https://www.apache.org/licenses/LICENSE-2.0",
};

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

function listBundledPackageDirectories(platform: Platform): string[] {
  const bundlePath = `${BUNDLE_DIRECTORY}/${platform}.js`;
  return buildReleaseBundle(platform, bundlePath).flatMap(
    (source) => PACKAGE_DIRECTORY.exec(source)?.[0] ?? [],
  );
}

/** Separates the notice, so that works share one text, and unwraps the paragraphs. */
function readLicenceFile(filePath: string): Pick<Work, "notice" | "text"> {
  const content = readFileSync(filePath, "utf8").replaceAll("\r", "");
  const copyrightLines = content.match(COPYRIGHT_LINE) ?? [];
  return {
    notice: [...new Set(copyrightLines.map((line) => line.trim()))].join("\n"),
    text: content
      .replace(COPYRIGHT_LINE, "")
      .replace(TITLE_LINE, "")
      .trim()
      .split(/\n\s*\n/)
      .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
      .join("\n\n"),
  };
}

function readPackage(directory: string): Work {
  const { name, license, author, homepage } = readJson(
    `${directory}/package.json`,
  );
  const fileName = readdirSync(directory).find((entry) =>
    LICENCE_FILE_NAME.test(entry),
  );
  return {
    name,
    licence: license,
    notice: author?.name ?? author ?? homepage ?? "",
    ...(fileName && readLicenceFile(`${directory}/${fileName}`)),
  };
}

function readFonts(): Work[] {
  return readdirSync(FONT_DIRECTORY)
    .filter((fileName) => fileName.endsWith("-OFL.txt"))
    .map((fileName) => ({
      name: path.basename(fileName, "-OFL.txt"),
      licence: "OFL-1.1",
      ...readLicenceFile(`${FONT_DIRECTORY}/${fileName}`),
    }));
}

/** Returns the text that most works under the licence have. */
function findCommonText(works: Work[], licence: string): string {
  const texts = works.flatMap((work) =>
    work.licence === licence && work.text ? work.text : [],
  );
  const countUses = (text: string) =>
    texts.filter((other) => other === text).length;
  const [commonText] = [...texts].sort(
    (first, second) => countUses(second) - countUses(first),
  );
  if (commonText === undefined) {
    throw new Error(`No package has a text for the licence "${licence}"`);
  }
  return commonText;
}

const packageDirectories = new Set([
  ...Object.keys(readJson("package.json").dependencies).map(
    (name) => `node_modules/${name}`,
  ),
  ...PLATFORMS.flatMap(listBundledPackageDirectories),
]);
const worksByName = new Map(
  [
    ICON_SET,
    ...readFonts(),
    ...[...packageDirectories].sort().map(readPackage),
  ].map((work) => [work.name, work]),
);
const sortedWorks = [...worksByName.values()].sort((first, second) =>
  first.name < second.name ? -1 : 1,
);

const texts: string[] = [];
const works = sortedWorks.map(({ text: ownText, ...work }) => {
  const text = ownText ?? findCommonText(sortedWorks, work.licence);
  if (!texts.includes(text)) {
    texts.push(text);
  }
  return { ...work, textIndex: texts.indexOf(text) };
});
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ works, texts }, null, 2)}\n`);
