import { useWorldField } from '@/dev/panel/useWorld';
import type { World } from '@/dev/simulator/World';

/** Stands in for the system share sheet. */
export function ShareSheet({ world }: { world: World }) {
  const { value: link, onChange } = useWorldField(world, 'sharedLink');
  if (!link) return null;
  const closeSheet = () => onChange(null);

  return (
    <div className="share-backdrop">
      <div className="share-sheet" role="dialog" aria-label="Share sheet">
        <p>{link.message}</p>
        <code>{link.url}</code>
        <a
          className="button"
          href={link.url}
          target="_blank"
          rel="noreferrer"
          onClick={closeSheet}
        >
          Open link
        </a>
        <button
          className="button"
          onClick={() =>
            navigator.clipboard.writeText(link.url).then(closeSheet)
          }
        >
          Copy link
        </button>
        <button className="button" onClick={closeSheet} autoFocus>
          Close
        </button>
      </div>
    </div>
  );
}
