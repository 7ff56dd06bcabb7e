import '@fontsource/barlow/500.css';
import '@fontsource/barlow/700.css';
import '@fontsource/barlow/800.css';
// eslint-disable-next-line import/no-unresolved -- createViteConfig generates this module.
import 'virtual:tokens.css';
import '@/web/shared/page.css';
import '@/web/shared/controls.css';

import { Component, StrictMode, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { mdiAlertCircleOutline } from '@mdi/js';

import { Button } from '@/web/shared/Button';
import { MessageCard } from '@/web/shared/Card';
import { Page } from '@/web/shared/Page';

class ErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasError: false };

  static getDerivedStateFromError = () => ({ hasError: true });

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Page>
        <MessageCard
          icon={mdiAlertCircleOutline}
          tone="error"
          title="Something went wrong"
          message="Reload the page to carry on."
        >
          <Button label="Reload" onClick={() => location.reload()} />
        </MessageCard>
      </Page>
    );
  }
}

export function mountPage(page: ReactNode): void {
  createRoot(document.getElementById('root')!).render(
    <StrictMode>
      <ErrorBoundary>{page}</ErrorBoundary>
    </StrictMode>,
  );
}
