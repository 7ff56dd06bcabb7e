import { useId, type ReactNode } from 'react';

import { IconBadge, type Tone } from '@/web/shared/Icon';

interface Props {
  icon: string;
  tone?: Tone;
  title: string;
  children?: ReactNode;
}

export function Card({
  icon,
  tone,
  title,
  detail,
  children,
}: Props & { detail?: ReactNode }) {
  const titleId = useId();
  return (
    <section className="card" aria-labelledby={titleId}>
      <div className="row wrap">
        <IconBadge path={icon} tone={tone} />
        <h2 id={titleId}>{title}</h2>
        {detail && <div className="card-detail">{detail}</div>}
      </div>
      {children}
    </section>
  );
}

/** A state that fills the page, and what to do about it. */
export function MessageCard({
  icon,
  tone,
  title,
  message,
  children,
}: Props & { message: string }) {
  return (
    <section className="card message-card">
      <div role="status">
        <IconBadge path={icon} tone={tone} />
        <h2>{title}</h2>
        <p>{message}</p>
      </div>
      {children}
    </section>
  );
}

export function SkeletonCards({ label }: { label: string }) {
  return (
    <div className="stack" role="progressbar" aria-label={label}>
      <div className="skeleton" />
      <div className="skeleton" />
      <div className="skeleton" />
    </div>
  );
}
