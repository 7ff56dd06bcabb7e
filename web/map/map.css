.map {
  --focus-color: var(--color-accent);
  position: relative;
  display: flex;
  flex-direction: column;
  isolation: isolate;
  overflow: hidden;
  border-radius: var(--radius-card);
  background: var(--color-card);

  .leaflet-container {
    flex: 1 0 var(--map-height, 360px);
    background:
      linear-gradient(var(--color-border) 1px, transparent 0) center / 48px 48px,
      linear-gradient(90deg, var(--color-border) 1px, transparent 0) center /
        48px 48px,
      var(--color-raised);
    font: inherit;
    outline-offset: -3px;
  }

  &[data-clickable='true'] .leaflet-container {
    cursor: crosshair;
  }
}

.leaflet-casing-pane {
  color: var(--color-screen);
}

.leaflet-track-pane {
  color: var(--metric-speed);
}

.marker > div > * {
  position: absolute;
  transform: translate(-50%, -50%);
  border-radius: var(--radius-full);
  font-size: 11px;
  font-weight: 700;
  white-space: nowrap;
}

.map-arrow {
  width: 18px;
  height: 18px;
  fill: var(--color-onScreen);
  stroke: var(--color-screen);
  stroke-width: 1.5;
  stroke-linejoin: round;
}

.map-distance {
  min-width: 18px;
  padding-inline: 3px;
  border: 1px solid var(--color-accent);
  background: var(--color-card);
  color: var(--color-text);
  line-height: 16px;
  text-align: center;
}

.map-symbol {
  width: 16px;
  height: 16px;
  border: 2px solid var(--color-screen);
  background: var(--color-onScreen);

  &[data-kind='start'] {
    background: var(--color-success);
    box-shadow: inset 0 0 0 2px var(--color-onScreen);
  }

  &[data-kind='finish'] {
    background: repeating-conic-gradient(
      var(--color-screen) 0 25%,
      var(--color-onScreen) 0 50%
    );
  }
}

.map-label {
  padding-inline: var(--space-sm);
  background: var(--color-accent);
  color: var(--color-onAccent);
  line-height: 20px;
}

.marker [data-selected='true'] {
  background: var(--color-companion);
  color: var(--color-onCompanion);
  box-shadow: 0 0 0 1px var(--color-screen);
}

.map-buttons {
  position: absolute;
  top: var(--space-sm);
  right: var(--space-sm);
  z-index: 1000;
  display: grid;
  gap: var(--space-xs);

  .button[data-variant] {
    background: var(--color-card);
    box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
  }
}

.map-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs) 6px;
  padding: var(--space-sm) var(--space-lg);
  color: var(--color-textMuted);
  font-size: 11px;
}

.map-scale {
  height: 6px;
  border: 1.5px solid;
  border-top: 0;

  + .grow {
    min-width: max-content;
  }
}

.map-legend {
  display: flex;
  gap: 1px;

  span {
    padding-inline: var(--space-xs);
    border-bottom: 4px solid;
  }
}

.map-attribution {
  flex-basis: 100%;
}
