// An ordinary static server, on this machine only.
import { createServer } from "node:http";
import { fileURLToPath } from "node:url";
import handler from "serve-handler";
import { inProject } from "./files.mjs";

export const serve = (folder, port = 0) =>
  new Promise((resolve) => {
    const server = createServer((request, response) =>
      handler(request, response, { public: folder }),
    );
    server.listen(port, "127.0.0.1", () =>
      resolve({
        url: `http://127.0.0.1:${server.address().port}`,
        close: () => server.close().closeAllConnections(),
      }),
    );
  });

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const { url } = await serve(
    inProject("dist"),
    Number(process.argv[2] ?? 4173),
  );
  console.log(`Serving dist/ at ${url}`);
}
