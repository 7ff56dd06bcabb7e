.phone {
  position: relative;
  isolation: isolate;
  display: flex;
  flex: none;
  flex-direction: column;
  width: var(--width);
  height: min(var(--height), 100dvh - 28px);
  overflow: clip;
  border-radius: calc(var(--width) / 5 - 40px);
  background: var(--screen);
  box-shadow:
    0 0 0 7px #050507,
    0 0 0 9px #55565e,
    0 20px 50px rgb(0 0 0 / 35%);
}

/* On a phone a covered screen keeps its layout. Here the navigator would remove it, and a list
   would measure each row as 0 high and lose its position. */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.status-bar,
.home-bar {
  position: absolute;
  z-index: 1;
  pointer-events: none;
}

.status-bar {
  inset: 0 8% auto;
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--onScreen);
  font:
    15px PanelBold,
    sans-serif;
}

.status-bar::before {
  content: attr(data-time);
  flex: 1;
}

.home-bar {
  inset: auto 33% 7px;
  height: 4px;
  border-radius: 2px;
  background: #a6a8b5;
}

.lock-screen {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  padding: 80px 20px 48px;
  background: linear-gradient(170deg, var(--tabBar), #050507);
  color: var(--onScreen);
  font-size: 18px;
}

.lock-screen p {
  margin: 16px 0 0;
}

.lock-screen time {
  font:
    84px PanelBold,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

.lock-screen .notification {
  padding: 14px 18px;
  border-radius: 20px;
  background: rgb(255 255 255 / 14%);
  font-size: 15px;
}

.lock-screen .button {
  width: 60%;
  margin-top: auto;
  background: var(--companion);
  color: var(--onCompanion);
}

.share-backdrop {
  position: absolute;
  inset: 0;
  display: grid;
  align-items: end;
  background: rgb(0 0 0 / 50%);
}

.share-sheet {
  padding: 8px 20px 28px;
  border-radius: 24px 24px 0 0;
  background: var(--card);
  overflow-wrap: anywhere;
}

.share-sheet code {
  display: block;
  margin-bottom: 16px;
  color: var(--textMuted);
  font-size: 12px;
  user-select: all;
}

@media (max-width: 500px) {
  .phone {
    width: 100%;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }
}

/* Barlow has no Greek or Cyrillic. A phone falls back to its sans-serif font, but a browser to a serif. */
@font-face {
  font-family: Barlow_500Medium;
  src: local('Arial'), local('Liberation Sans');
  unicode-range: U+0370-052F;
}
@font-face {
  font-family: Barlow_600SemiBold;
  src: local('Arial'), local('Liberation Sans');
  unicode-range: U+0370-052F;
}
@font-face {
  font-family: Barlow_700Bold;
  src: local('Arial Bold'), local('Liberation Sans Bold');
  unicode-range: U+0370-052F;
}
