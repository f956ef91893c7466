import createClient, { type Client } from "openapi-fetch";
import * as v from "valibot";

import type { paths } from "../../generated/api";
import type { AppContext } from "../appContext";
import { DownloadError } from "./downloadError";
import { runRequest } from "./runRequest";

/** Sends a typed request, and validates its body. Throws DownloadError. */
export async function fetchJson<Body>(
  context: AppContext,
  schema: v.GenericSchema<unknown, Body>,
  send: (
    client: Client<paths>,
    signal: AbortSignal,
  ) => Promise<{ data?: NoInfer<Body>; response: Response }>,
): Promise<Body> {
  const client = createClient<paths>({ baseUrl: context.apiBaseUrl });
  const { data, response } = await runRequest(context, (signal) =>
    send(client, signal),
  );
  if (!response.ok) {
    throw new DownloadError(
      "server",
      `${response.url} returned status ${response.status}`,
    );
  }
  const result = v.safeParse(schema, data);
  if (!result.success) {
    throw new DownloadError(
      "invalid",
      `The body of ${response.url} does not match its schema`,
    );
  }
  return result.output;
}
