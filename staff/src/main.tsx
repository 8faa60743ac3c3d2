import './core/configure-zod.ts';
import '@fontsource-variable/inter/index.css';
import './styles/index.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { RouterProvider } from 'react-router/dom';

import { queryClient } from './core/queries.ts';
import { i18n } from './i18n/i18n.ts';
import { router } from './shell/router.tsx';
import { ThemeProvider } from './shell/theme-provider.tsx';

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with the id "root"');

createRoot(container).render(
  <I18nextProvider i18n={i18n}>
    <QueryClientProvider client={queryClient}>
      <ThemeProvider>
        <RouterProvider router={router} />
      </ThemeProvider>
    </QueryClientProvider>
  </I18nextProvider>,
);
