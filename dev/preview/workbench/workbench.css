@import "../fonts.css";

:root {
  --primary: #4d51be;
  --tonal: #e1e0ff;
  --on-tonal: #10108a;
  --inset: #f1eef6;
  --muted: #5e5d68;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #dfddea;
  color: #1b1b20;
  font:
    14px/20px Figtree-Regular,
    sans-serif;
}
h1,
h2,
p {
  margin: 0;
}
h1 {
  margin-right: auto;
  font: 22px/28px Figtree-ExtraBold;
}
h2,
strong {
  font: 15px/20px Figtree-Bold;
}

#workbench {
  display: flex;
  justify-content: center;
  gap: 24px;
  height: 100vh;
  padding: 0 24px;
}
.phones {
  display: flex;
  flex: none;
  align-items: center;
  gap: 20px;
}
iframe {
  box-sizing: content-box;
  height: min(844px, 100vh - 48px);
  border: 8px solid #1b1b20;
  border-radius: 48px;
  background: #f6f2f9;
}
iframe.selected {
  outline: 3px solid var(--primary);
  outline-offset: 3px;
}

aside {
  display: flex;
  flex: 0 1 1000px;
  flex-direction: column;
  gap: 12px;
  min-width: 320px;
  padding: 24px 0;
  overflow-y: auto;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  padding: 0 4px;
}
.panels {
  columns: 300px;
  column-gap: 12px;
}
.panels .section {
  margin-bottom: 12px;
}
.section {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px;
  border-radius: 20px;
  background: #fff;
  break-inside: avoid;
}

.clock {
  position: sticky;
  top: -16px;
  z-index: 1;
  flex-flow: row wrap;
  align-items: center;
  gap: 12px 28px;
  background: #4145b2;
  color: #fff;
}
.clock time {
  font: 40px/44px Figtree-ExtraBold;
  font-variant-numeric: tabular-nums;
  letter-spacing: -1px;
}
.clock-controls {
  display: grid;
  gap: 8px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.row-label {
  margin-right: auto;
}
.note {
  color: var(--muted);
  font-size: 13px;
  line-height: 18px;
  overflow-wrap: anywhere;
}
.error {
  flex-basis: 100%;
  color: #b7211e;
  overflow-wrap: anywhere;
}

button,
input {
  min-height: 32px;
  padding: 6px 12px;
  border: 0;
  border-radius: 16px;
  font: 13px/18px Figtree-SemiBold;
}
button {
  background: var(--tonal);
  color: var(--on-tonal);
  cursor: pointer;
}
button:hover {
  filter: brightness(0.95);
}
button:disabled {
  cursor: default;
  opacity: 0.5;
}
input {
  flex: 1;
  min-width: 0;
  background: var(--inset);
}

.choice {
  display: flex;
  flex-wrap: wrap;
  border-radius: 16px;
  background: var(--inset);
}
.choice button {
  background: none;
  color: var(--muted);
}
.choice button[aria-pressed="true"] {
  background: var(--on-tonal);
  color: #fff;
}

.toggle {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
  cursor: pointer;
}
.toggle input {
  flex: none;
  width: 38px;
  min-height: 22px;
  margin: 0;
  background: radial-gradient(circle, #fff 8px, transparent 8.5px) left / 22px
    no-repeat #a9a7b5;
  appearance: none;
  cursor: pointer;
  transition: background 0.15s;
}
.toggle input:checked {
  background-color: var(--primary);
  background-position: right;
}

.item {
  display: grid;
  gap: 4px;
  padding: 10px 12px;
  border-radius: 14px;
  background: var(--inset);
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.item.highlighted {
  background: #ffddb2;
}
