/* Otherwise a swipe past the first page of a pager goes back in the browser's history. */
html {
  overscroll-behavior-x: none;
}

.page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 0 clamp(20px, 3vw, 40px);
  min-width: 0;
  padding: 0 16px;
  background: light-dark(var(--raised), var(--screen));
  color: var(--text);
  font:
    15px PanelMedium,
    sans-serif;
}

.button {
  position: relative;
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 44px;
  margin: 4px 0;
  border: 0;
  border-radius: 14px;
  background: var(--raised);
  color: var(--accent);
  font:
    15px PanelBold,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.95);
}
.button.destructive {
  color: var(--error);
}
.button input {
  position: absolute;
  width: 1px;
  opacity: 0;
}

.panel {
  box-sizing: border-box;
  width: 360px;
  max-width: calc(100% - 24px);
  max-height: 100dvh;
  padding-bottom: 16px;
  overflow-y: auto;
  scroll-padding-top: 120px;
  scrollbar-width: thin;
}

.panel header {
  position: sticky;
  top: 0;
  z-index: 1;
  padding: 12px 0 4px;
  background: light-dark(var(--raised), var(--screen));
}

.panel h1 {
  margin: 0 0 8px;
  font:
    28px PanelBold,
    sans-serif;
}

.panel fieldset {
  min-width: 0;
  margin: 0 0 12px;
  padding: 14px 16px 10px;
  border: 0;
  border-radius: 20px;
  background: var(--card);
}

.panel legend {
  float: left;
  width: 100%;
  padding: 0 0 2px;
  font:
    18px PanelBold,
    sans-serif;
}

.panel .hint {
  clear: both;
  margin: 0 0 6px;
  color: var(--textMuted);
  font-size: 14px;
}

.panel .credential {
  margin: 8px 0;
}

.panel code {
  user-select: all;
}

.panel .row,
.panel .credential,
.panel .progress-caption {
  display: flex;
  clear: both;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.panel .row {
  min-height: 44px;
}

.panel .progress-caption {
  padding: 6px 0 4px;
  color: var(--textMuted);
  font-size: 14px;
  font-variant-numeric: tabular-nums;
}

.panel ol {
  margin: 0;
  padding: 0;
}

.panel time {
  color: var(--textMuted);
}

.panel :is(select, input[type='text']) {
  width: 58%;
  height: 36px;
  padding: 0 8px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
}

.panel [role='switch'] {
  width: 44px;
  height: 26px;
  margin: 0;
  appearance: none;
  border-radius: 13px;
  background: radial-gradient(circle, var(--card) 9.5px, transparent 10.5px)
    left / 26px no-repeat #8e909c;
  transition: background 0.15s;
  cursor: pointer;
}

.panel [role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}

.panel progress {
  display: block;
  width: 100%;
  accent-color: var(--accent);
}

.panel p[role='alert'] {
  margin: 8px 0;
  color: var(--error);
  overflow-wrap: anywhere;
}

.panel
  :is(:focus-visible, .button:has(:focus-visible), [data-highlighted='true']) {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

.panel fieldset[data-highlighted='true'] {
  outline-offset: -2px;
}

.panel :is(select:disabled, .button:has(:disabled)) {
  opacity: 0.55;
  cursor: not-allowed;
}

@media (min-width: 1200px) {
  .panel:has(.columns) {
    width: 720px;
  }
  .panel .columns {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 12px;
  }
}

@media (max-width: 740px) {
  .page {
    flex-direction: column;
    justify-content: start;
    padding: 14px 0 0;
    overflow-y: auto;
  }
  .panel {
    flex: none;
    max-height: none;
    margin-top: 12px;
  }
}

@media (max-width: 500px) {
  .page {
    padding-top: 0;
  }
}
