export type Tone =
  | 'accent'
  | 'success'
  | 'warning'
  | 'error'
  | 'distance'
  | 'time'
  | 'elevation';

/** `path` is an export of @mdi/js. */
export function Icon({ path }: { path: string }) {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden>
      <path d={path} />
    </svg>
  );
}

export function IconBadge({ path, tone }: { path: string; tone?: Tone }) {
  return (
    <span className="icon-badge" data-tone={tone}>
      <Icon path={path} />
    </span>
  );
}
