import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

export type DevServer = {
  url: string;
  /** Calls a route that needs no token, such as those under /dev, and returns its body. */
  sendRequest: <Body = void>(method: string, route: string, body?: object) => Promise<Body>;
  /** Null restores real time. An open app follows at its next sync. */
  setClock: (now: Date | string | null) => Promise<void>;
  setCoachMode: (mode: "default" | "hang" | "fail") => Promise<void>;
  stop: () => Promise<void>;
};

/** Starts the real server's dev entry on a free port, with a database of its own. */
export async function startDevServer(): Promise<DevServer> {
  const child = spawn("poetry", ["run", "python", "-m", "dev", "--temporary-database"], {
    cwd: path.join(__dirname, "../../apps/server"),
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0" },
    stdio: ["ignore", "ignore", "pipe"],
  });
  const exit = once(child, "exit");
  const url = await new Promise<string>((resolve, reject) => {
    void exit.then(([code]) => reject(new Error(`The server exited with code ${code}.`)), reject);
    createInterface(child.stderr).on("line", (line) => {
      const address = /running on (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
      if (!line.startsWith("INFO")) console.error(line);
    });
  });

  async function sendRequest<Body>(method: string, route: string, body?: object): Promise<Body> {
    const response = await fetch(url + route, {
      method,
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${route} failed with ${response.status}: ${text}`);
    return JSON.parse(text || "null");
  }

  return {
    url,
    sendRequest,
    setClock: (now) => sendRequest("PUT", "/dev/clock", { now }),
    setCoachMode: (mode) => sendRequest("PUT", "/dev/coach", { mode }),
    async stop() {
      child.kill();
      await exit;
    },
  };
}
