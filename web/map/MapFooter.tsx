import { GRADE_COLORS, GRADE_THRESHOLDS_PCT } from '@/lib/drawing/grade';
import type { MapLayout } from '@/lib/drawing/mapLayout';

export function MapFooter({ layout }: { layout: MapLayout }) {
  const attribution = import.meta.env.MAP_TILE_ATTRIBUTION;
  return (
    <div className="map-footer">
      <span className="map-scale" style={{ width: layout.scaleBar.width }} />
      <span className="grow">{layout.scaleBar.label}</span>
      {layout.hasGrades && (
        <span className="map-legend">
          {GRADE_COLORS.map((color, index) => (
            <span key={color} style={{ borderColor: color }}>
              {index === 0 ? 'Grade' : `${GRADE_THRESHOLDS_PCT[index - 1]}%+`}
            </span>
          ))}
        </span>
      )}
      {attribution && <span className="map-attribution">{attribution}</span>}
    </div>
  );
}
