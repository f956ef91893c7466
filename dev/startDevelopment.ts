import { existsSync } from "node:fs";

import concurrently from "concurrently";

const API_BASE_URL = `http://127.0.0.1:${process.env.PORT ?? 8000}`;

if (!existsSync("server/.venv/bin/flask")) {
  console.error(
    "The server's packages are missing. Install Poetry, then run: poetry -C server install",
  );
  process.exit(1);
}

const { result } = concurrently(
  [
    { name: "server", command: ".venv/bin/python -m dev", cwd: "server" },
    { name: "metro", command: "react-native start --no-interactive" },
    {
      name: "preview",
      command: "vite -c dev/preview/vite.config.mts --clearScreen false",
      env: { VITE_API_BASE_URL: API_BASE_URL },
    },
  ],
  { killOthersOn: ["failure", "success"], prefixColors: "auto" },
);

// The process that failed has already printed its reason.
result.catch(() => process.exit(1));
