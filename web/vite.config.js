import { fileURLToPath } from "node:url";
import tailwindcss from "@tailwindcss/vite";
import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

const server = `http://127.0.0.1:${process.env.PORT ?? 3000}`;

export default defineConfig({
  base: "/site/",
  plugins: [react(), tailwindcss()],
  resolve: { alias: { "@": fileURLToPath(new URL("./src", import.meta.url)) } },
  // React changes less often than the site, so browsers can keep it across releases.
  build: {
    rolldownOptions: {
      output: { codeSplitting: { groups: [{ name: "react", test: /node_modules.react/ }] } },
    },
  },
  // `npx vite` serves the site alone, against a server that is already running.
  server: { proxy: { "^/(auth|staff|files)/": server } },
});
