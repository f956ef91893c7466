import type { Decoder } from "decoders";
import createClient, { type Client } from "openapi-fetch";

import type { paths } from "../../generated/api";
import type { AppContext } from "../appContext";
import { DownloadError } from "./downloadError";
import { runRequest } from "./runRequest";

/** Sends a typed request, and validates its body. Throws DownloadError. */
export async function fetchJson<Body>(
  context: AppContext,
  schema: Decoder<Body>,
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
  const result = schema.decode(data);
  if (!result.ok) {
    throw new DownloadError(
      "invalid",
      `The body of ${response.url} does not match its schema`,
    );
  }
  return result.value;
}
