.panel {
  --panel-surface: #fff;
  --panel-field: #eff1f4;
  --panel-text: #1a1a2e;
  --panel-muted: #5f6673;
  --panel-accent: #2b7530;
  --panel-tint: #e8f5e9;
  display: none;
  grid-template-columns: repeat(var(--panel-column-count, 1), 340px);
  align-content: start;
  gap: 8px 12px;
  height: var(--preview-height);
  overflow: hidden auto;
  scrollbar-gutter: stable;
  scrollbar-width: thin;
  color: var(--panel-text);
  font:
    13px/1.4 Inter_400Regular,
    system-ui,
    sans-serif;
}

@media (prefers-color-scheme: dark) {
  .panel {
    --panel-surface: #242426;
    --panel-field: #3a3a3c;
    --panel-text: #f2f2f7;
    --panel-muted: #aeaeb4;
    --panel-accent: #6fcf74;
    --panel-tint: #1a3d20;
    color-scheme: dark;
  }
}

@media (min-width: 800px) {
  .panel {
    display: grid;
  }
}

@media (min-width: 1200px) {
  .panel {
    --panel-column-count: 2;
  }
}

.panel > header {
  grid-column: 1 / -1;
  padding: 0 4px 2px;
}

.panel h1 {
  font:
    22px/1.3 Inter_700Bold,
    system-ui,
    sans-serif;
}

.panel h2,
.panel-controls > button,
.panel-controls p button {
  font-family: Inter_600SemiBold, system-ui, sans-serif;
}

.panel > header small,
.panel summary small,
.panel-controls p span {
  color: var(--panel-muted);
  font-size: inherit;
}

.panel-column {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.panel section {
  border-radius: 16px;
  background: var(--panel-surface);
}

.panel summary {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 44px;
  padding: 0 14px;
  cursor: pointer;
}

.panel h2 {
  flex: 1;
  font-size: 14px;
}

.panel summary::after {
  content: '';
  width: 7px;
  height: 7px;
  border: solid var(--panel-muted);
  border-width: 0 2px 2px 0;
  rotate: -45deg;
}

.panel [open] > summary::after {
  rotate: 45deg;
}

.panel-controls {
  display: flex;
  flex-wrap: wrap;
  gap: 7px 4px;
  padding: 0 14px 12px;
}

.panel-controls > :is(label, p) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  width: 100%;
  min-height: 26px;
}

.panel-controls p span:empty::before {
  content: '–';
}

.panel-controls :is(select, input:not([type='checkbox'])) {
  width: 176px;
  height: 28px;
  padding: 0 8px;
  border-radius: 8px;
  background: var(--panel-field);
  font-size: 12px;
}

.panel-controls [type='checkbox'] {
  width: 16px;
  height: 16px;
  accent-color: var(--panel-accent);
}

.panel-controls > button,
.panel-controls p button {
  height: 30px;
  padding: 0 8px;
  border-radius: 8px;
  background: var(--panel-tint);
  color: var(--panel-accent);
  font-size: 12px;
}

.panel-controls > button {
  flex-grow: 1;
}

.panel-controls > button::first-letter {
  text-transform: uppercase;
}

.panel button:is(:active, :disabled) {
  opacity: 0.6;
}
