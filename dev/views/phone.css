/* The simulated phone and its system screens. */
.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: 844px;
  overflow: clip;
  isolation: isolate;
  border-radius: 52px;
  background: var(--base);
  box-shadow:
    0 0 0 9px #000,
    0 0 0 11px #34343d,
    0 32px 80px #000;
}
.layer {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
}
.layer[hidden] {
  display: none;
}

.status-bar {
  padding: 17px 0 0 38px;
  font-family: Inter_600SemiBold, system-ui, sans-serif;
  pointer-events: none;
}
.status-bar::before,
.status-bar::after {
  position: absolute;
  left: calc(50% - 60px);
  width: 120px;
  border-radius: 18px;
  content: "";
}
.status-bar::before {
  top: 11px;
  height: 34px;
  background: #000;
}
.status-bar::after {
  bottom: 8px;
  height: 5px;
  background: #ffffff66;
}

.launcher {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  align-content: start;
  gap: 20px 0;
  padding: 156px 16px 0;
  background:
    radial-gradient(90% 50% at 100% 100%, #7b5c6e, transparent),
    linear-gradient(#131a33, #35406f);
}
.launcher button {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 0;
  font-size: 12px;
}
.app-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 62px;
  aspect-ratio: 1;
  border-radius: 24%;
}
.doorsill-icon {
  background: linear-gradient(#0b0c14, #1d2142);
  box-shadow: inset 0 0 0 1px var(--translucent);
}
.doorsill-icon svg {
  width: 76%;
  height: auto;
}

.sample-app {
  gap: 16px;
  padding: 68px 16px 0;
}
.sample-app h2 {
  color: var(--text);
  font-size: 32px;
}
.sample-post {
  flex: none;
  height: 250px;
  border-radius: 20px;
  background:
    linear-gradient(135deg, currentColor, transparent 160%) top / 100% 176px
      no-repeat,
    linear-gradient(var(--inactive) 0 0) 16px 194px / 62% 10px no-repeat,
    linear-gradient(var(--raised) 0 0) 16px 218px / 40% 10px no-repeat,
    var(--card);
}

.shield {
  gap: 8px;
  padding: 32px 32px 48px;
  color: var(--muted);
  font-size: 17px;
  text-align: center;
}
.shield-message {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 12px;
}
.shield h2 {
  color: var(--text);
  font-size: 26px;
}
.shield .shield-primary {
  min-height: 52px;
  border-radius: 26px;
  background: var(--locked);
  color: var(--onAction);
  font-family: Inter_600SemiBold, system-ui, sans-serif;
}

.scrim {
  justify-content: center;
  background: var(--scrim);
}
.prompt {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin: 0 40px;
  padding: 20px 16px 16px;
  border-radius: 30px;
  background: #303038;
  overflow-wrap: anywhere;
}
.prompt :is(strong, p) {
  grid-column: span 2;
  padding: 0 8px;
}
.prompt strong {
  font-size: 17px;
}
.prompt button {
  margin-top: 12px;
  border-radius: 22px;
  background: var(--translucent);
}

.picker {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  margin-top: 58px;
  border-radius: 30px 30px 0 0;
  background: var(--card);
}
.picker-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 8px 12px;
  font-size: 17px;
}
.picker-bar button {
  color: var(--locked);
}
.picker-groups {
  display: grid;
  gap: 16px;
  padding: 0 16px 34px;
  overflow: auto;
}
.picker fieldset {
  margin: 0;
  padding: 0;
  border: 0;
}
.picker legend {
  padding: 4px 16px;
  color: var(--muted);
  font-size: 13px;
}
.picker label {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  margin-bottom: 2px;
  padding: 0 12px;
  border-radius: 12px;
  background: var(--raised);
  cursor: pointer;
}
.picker input {
  width: 20px;
  height: 20px;
  accent-color: var(--action);
}

.banner {
  position: absolute;
  inset: 56px 10px auto;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px 16px;
  border-radius: 24px;
  background: #34343e;
  box-shadow: 0 8px 32px #0008;
  text-align: left;
}
.banner strong {
  display: block;
}
.banner .app-icon {
  width: 40px;
}
.banner .end-call {
  margin-left: auto;
  padding: 0 16px;
  border-radius: 22px;
  background: #b8382f;
}

.time-picker {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: var(--translucent);
  color: var(--text);
  font: inherit;
  font-size: 17px;
}
