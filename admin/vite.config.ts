// Builds the admin screen, which the server offers at /admin.
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  // The content policy allows files from our own server, so nothing is inlined as a data: address.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 1000 },
});
