import { createHash } from "node:crypto";
import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

import { DIFFICULTIES, type Pack } from "../src/models/lesson";

export type FixtureFault =
  /** Holds the response for delayMs of real time. */
  | { type: "delay"; delayMs: number }
  | { type: "disconnect" }
  | { type: "status"; status: number }
  /** Sends the first half of the body with status 200. */
  | { type: "truncate" };

/** A fake of the public API on a loopback port, with fault injection. */
export class FixtureServer {
  /** One entry per topic and lesson language, with its items of every level. */
  packs: Pack[] = [];
  readonly sounds = new Map<string, Buffer>();
  readonly requestedUrls: string[] = [];
  private fault: (FixtureFault & { urlPattern: RegExp }) | null = null;

  private readonly server = createServer(({ url = "/" }, response) => {
    this.requestedUrls.push(url);
    this.respond(url, response);
  });

  /** Resolves with the base URL. */
  async start(): Promise<string> {
    await once(this.server.listen(0, "127.0.0.1"), "listening");
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    this.server.close();
    this.server.closeAllConnections();
    await once(this.server, "close");
  }

  setFault(fault: FixtureFault | null, urlPattern = /^/): void {
    this.fault = fault && { ...fault, urlPattern };
  }

  private respond(url: string, response: ServerResponse): void {
    const body = this.findBody(new URL(url, "http://localhost"));
    const fault = this.fault?.urlPattern.test(url) ? this.fault : null;

    if (fault?.type === "disconnect") {
      response.destroy();
    } else if (fault?.type === "status" || body === undefined) {
      response
        .writeHead(fault?.type === "status" ? fault.status : 404)
        .end("{}");
    } else if (fault?.type === "truncate") {
      response.end(body.subarray(0, body.length / 2));
    } else if (fault?.type === "delay") {
      const timer = setTimeout(() => response.end(body), fault.delayMs);
      response.on("close", () => clearTimeout(timer));
    } else {
      response.end(body);
    }
  }

  private findBody({ pathname, searchParams }: URL): Buffer | undefined {
    const [, resource, id] = pathname.split("/");
    const languagePacks = this.packs.filter(
      (pack) => getExplainLang(pack) === searchParams.get("explainLang"),
    );
    if (resource === "topics") {
      return encodeJson({ topics: languagePacks.map(buildCatalogTopic) });
    }
    if (resource === "packs" && id !== undefined) {
      return encodeVersionList(
        this.packs.filter(({ topic }) => topic.id === id),
      );
    }
    if (resource === "packs") {
      const pack = languagePacks.find(
        ({ topic }) => topic.id === searchParams.get("topicId"),
      );
      return (
        pack && encodeJson(selectLevel(pack, searchParams.get("difficulty")))
      );
    }
    if (resource === "sounds") {
      return id === undefined
        ? encodeSoundList(this.sounds)
        : this.sounds.get(id);
    }
    return undefined;
  }
}

function buildCatalogTopic(pack: Pack) {
  const itemCounts = DIFFICULTIES.map((level) => [
    level,
    selectLevel(pack, level).items.length,
  ]);
  return { ...pack.topic, itemCounts: Object.fromEntries(itemCounts) };
}

function encodeVersionList(topicPacks: Pack[]): Buffer | undefined {
  const version = topicPacks[0]?.topic.packVersion;
  const packs = topicPacks.flatMap((pack) =>
    DIFFICULTIES.map((difficulty) => ({
      explainLang: getExplainLang(pack),
      difficulty,
      sha256: computeSha256(encodeJson(selectLevel(pack, difficulty))),
      itemCount: selectLevel(pack, difficulty).items.length,
    })),
  );
  const publishedAt = "2027-01-01T00:00:00Z";
  return version === undefined
    ? undefined
    : encodeJson({ versions: [{ version, publishedAt, packs }] });
}

function encodeSoundList(sounds: Map<string, Buffer>): Buffer {
  return encodeJson({
    sounds: [...sounds].map(([id, bytes]) => ({
      id,
      byteSize: bytes.length,
      sha256: computeSha256(bytes),
    })),
  });
}

function selectLevel({ topic, items }: Pack, difficulty: string | null): Pack {
  return {
    topic,
    items: items.filter((item) => item.difficulty === difficulty),
  };
}

function getExplainLang({ items }: Pack): string | undefined {
  return items[0]?.explainLang;
}

function encodeJson(value: unknown): Buffer {
  return Buffer.from(JSON.stringify(value));
}

function computeSha256(bytes: Buffer): string {
  return createHash("sha256").update(bytes).digest("hex");
}
