import type { ReactNode } from 'react';

import { PRIVACY_PATH } from '@/constants/site';

interface Props {
  title?: string;
  subtitle?: string;
  /** Replaces the logo. */
  backButton?: ReactNode;
  actions?: ReactNode;
  isWide?: boolean;
  children: ReactNode;
}

export function Page({
  title = 'Wheelwake',
  subtitle,
  backButton = <span className="logo" />,
  actions,
  isWide,
  children,
}: Props) {
  return (
    <div className="page" data-wide={isWide}>
      <header className="page-header">
        {backButton}
        <div className="grow">
          <h1 dir="auto">{title}</h1>
          {subtitle && <p>{subtitle}</p>}
        </div>
        {actions}
      </header>
      <main className="stack">{children}</main>
      <footer className="page-footer footnote">
        <a href={PRIVACY_PATH}>Privacy</a>
      </footer>
    </div>
  );
}
