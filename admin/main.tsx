// The admin screen's entry.
import './zodSetup';

import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { Router } from 'wouter';

import { App } from './App';
import { queryClient } from './services/http';
import { followColourScheme } from './styles/colours';

import './styles/base.css';
import './styles/controls.css';

followColourScheme();

const root = document.getElementById('root');
if (root) {
  createRoot(root).render(
    <StrictMode>
      <QueryClientProvider client={queryClient}>
        <Router base="/admin">
          <App />
        </Router>
      </QueryClientProvider>
    </StrictMode>,
  );
}
