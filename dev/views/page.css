/* The page layout and the control panel. */
html {
  background: #08080c;
  color-scheme: dark;
}
.preview {
  display: flex;
  flex: 1;
  align-items: safe center;
  justify-content: center;
  gap: 72px;
  min-height: 0;
  padding: 24px;
  overflow: auto;
  background: radial-gradient(70% 90% at 35% 100%, #1d214280, transparent);
  color: var(--text);
  font:
    15px/1.45 Inter_400Regular,
    system-ui,
    sans-serif;
}
:where(.preview) :is(h1, h2, p, strong) {
  margin: 0;
  font-weight: normal;
}
:where(.preview) :is(h1, h2, strong) {
  font-family: Inter_600SemiBold, system-ui, sans-serif;
}
:where(.preview) button {
  min-height: 44px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.controls {
  width: 440px;
}
.controls h1 {
  font-size: 34px;
  letter-spacing: -0.8px;
}
.controls p,
.controls h2,
.controls li::marker {
  color: var(--muted);
}
.controls h2 {
  margin: 28px 0 10px;
  font-size: 12px;
  letter-spacing: 0.7px;
  text-transform: uppercase;
}
.controls ol {
  display: grid;
  gap: 6px;
  margin: 0 0 20px;
  padding-left: 22px;
}
.buttons {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 8px;
}
.buttons.two-columns {
  grid-template-columns: 1fr 1fr;
  grid-auto-flow: row;
}
.buttons button {
  border-radius: 22px;
  background: var(--card);
}
.buttons button:hover {
  filter: brightness(1.1);
}
.buttons.primary button,
.buttons button[aria-pressed="true"] {
  background: var(--locked);
  color: var(--onAction);
  font-family: Inter_600SemiBold, system-ui, sans-serif;
}
.controls-toggle {
  display: none;
}

@media (max-width: 880px) {
  .controls {
    display: none;
  }
  .controls-toggle {
    position: fixed;
    top: 6px;
    right: 12px;
    z-index: 2;
    display: block;
    padding: 0 12px;
    color: var(--muted);
    font-size: 13px;
  }
  .controls-toggle[aria-expanded="true"] + .controls {
    position: fixed;
    inset: 0;
    z-index: 1;
    display: block;
    width: auto;
    padding: 56px 16px 24px;
    overflow: auto;
    background: var(--recessed);
  }
}

@media (max-width: 500px) {
  .preview {
    padding: 0;
  }
  .preview .phone {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }
}
