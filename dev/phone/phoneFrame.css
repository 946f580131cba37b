.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  overflow: clip;
  min-width: 0;
  box-sizing: border-box;
  background: #dde2ee;
}

.preview:has(.framed) {
  padding: 0 24px;
}

.phone {
  position: relative;
  flex: none;
  width: 100%;
  height: 100%;
  overflow: clip;
  background: #fff;
}

.phone > main {
  position: absolute;
  inset: 0;
  z-index: 0;
  display: flex;
  flex-direction: column;
}

.framed {
  width: 390px;
  height: 844px;
  border-radius: 44px;
  box-shadow:
    0 0 0 10px #0b1020,
    0 0 0 12px #535c74,
    0 24px 60px 8px #0b102059;
}

/* The status bar and the home indicator, which invert whatever the app draws under them. */
.framed::before,
.framed::after {
  position: absolute;
  z-index: 1;
  mix-blend-mode: difference;
  pointer-events: none;
}

.framed::before {
  content: '9:41';
  top: 15px;
  left: 36px;
  color: #fff;
  font: 15px Geologica_600SemiBold;
}

.framed::after {
  content: '';
  inset: auto 130px 8px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}

/* A page cannot set env(safe-area-inset-*), so this sets the padding that is derived from it. */
body:has(.framed) > [style*='safe-area-inset'] {
  padding: 44px 0 24px !important;
}

.cover {
  position: absolute;
  inset: 0;
  width: 100%;
  border: 0;
  background: #0b1020;
  color: #a7b1ce;
  font: 16px Geologica_400Regular;
  cursor: pointer;
}

.system-scrim {
  position: absolute;
  inset: 0;
  display: grid;
  align-items: end;
  padding: 12px 12px 32px;
  background: #0008;
  font:
    16px system-ui,
    sans-serif;
}

.system-scrim > div {
  padding: 8px 24px 24px;
  border-radius: 28px;
  background: #f1f3f8;
  color: #1b1d22;
  text-align: center;
  overflow-wrap: anywhere;
}

.system-scrim button {
  margin: 12px 4px 0;
  padding: 14px 24px;
  border: 0;
  border-radius: 24px;
  background: #dde2ee;
  font: inherit;
  cursor: pointer;
}

.system-scrim button:last-child {
  background: #34508c;
  color: #fff;
}

.web-view,
.pdf-view {
  position: absolute;
  inset: 0;
  outline: none;
}

.web-view {
  overflow: clip;
  background: #fff;
  user-select: none;
}

.web-view > img {
  display: block;
  width: 100%;
  pointer-events: none;
}

.pdf-view {
  overflow-y: auto;
  scroll-snap-type: y mandatory;
  scrollbar-width: none;
}

.pdf-view > canvas {
  display: block;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  padding: 16px 20px;
  object-fit: contain;
  object-position: top;
  filter: drop-shadow(0 0 1px #0b1020);
  scroll-snap-align: start;
}
