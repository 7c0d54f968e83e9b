// Starts Metro for the phone's development build, and serves the browser preview in front of it.
import { spawn } from "node:child_process";
import { readFileSync } from "node:fs";
import { Agent, createServer } from "node:http";
import { parseArgs } from "node:util";
import { createProxyServer } from "httpxy";

const { values: options } = parseArgs({
  options: {
    port: { type: "string", default: "8080" },
    /** Serves a minified bundle without development checks or reloading, as tests and benchmarks need. */
    production: { type: "boolean", default: false },
  },
});
const previewPort = Number(options.port);
const metroPort = previewPort + 1;

const bundleQuery = new URLSearchParams({
  platform: "web",
  dev: String(!options.production),
  minify: String(options.production),
  "transform.routerRoot": "src/app",
  "transform.reactCompiler": "true",
});

function readPage(path: string | undefined): string {
  if (path === "/preview") return readFileSync("dev/controls.html", "utf8");
  return readFileSync("dev/index.html", "utf8").replace(
    "%BUNDLE_URL%",
    `/dev/index.ts.bundle?${bundleQuery}`,
  );
}

// A new connection for each request: a pooled one can be reused just as Metro closes it.
const proxy = createProxyServer({
  target: `http://localhost:${metroPort}`,
  agent: new Agent({ keepAlive: false }),
});
const server = createServer((request, response) => {
  if (request.headers.accept?.includes("text/html")) {
    response.writeHead(200, { "Content-Type": "text/html; charset=utf-8" }).end(readPage(request.url));
  } else {
    proxy.web(request, response).catch((error: Error) => response.destroy(error));
  }
});
server.on("upgrade", (request, socket, head) =>
  proxy.ws(request, socket as never, {}, head).catch(() => socket.destroy()),
);

server.listen(previewPort, "127.0.0.1", () => {
  console.log(`Browser preview: http://localhost:${previewPort}/preview`);
  // Offline mode skips Expo's account and version checks, which this app does not need.
  const metroArguments = [
    require.resolve("expo/bin/cli"),
    "start",
    "--dev-client",
    "--port",
    String(metroPort),
  ];
  const metro = spawn(process.execPath, metroArguments, {
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1" },
  });
  metro.on("exit", (exitCode) => process.exit(exitCode));
  process.on("SIGTERM", () => metro.kill());
});
