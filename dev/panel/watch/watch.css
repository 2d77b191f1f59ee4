/* The screen of a 46 mm watch, in the colours of targets/watch/Views/Theme.swift. */
.watch {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 208px;
  height: 248px;
  margin: 4px auto;
  overflow: hidden;
  border: 6px solid #000;
  border-radius: 50px;
  background: #000;
  box-shadow: 0 0 0 3px #3a3a3c;
  color: #fff;
  font:
    15px/1.2 Inter_600SemiBold,
    system-ui,
    sans-serif;
  text-align: center;
}

.watch small {
  color: #aeaeb4;
  font:
    12px/1.25 Inter_400Regular,
    system-ui,
    sans-serif;
}

.watch button {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 0 6px;
  min-height: 48px;
  padding: 7px 12px;
  border: 0;
  border-radius: 16px;
  background: #2c2c2e;
  cursor: pointer;
}

.watch button:active {
  opacity: 0.6;
}

.watch-header {
  display: flex;
  justify-content: space-between;
  padding: 14px 20px 6px;
  font-size: 14px;
}

.watch-title {
  color: #6fcf74;
}

.watch-content,
.watch-overlay {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 4px;
  padding: 0 6px;
  overflow: hidden auto;
  scrollbar-width: none;
}

.watch-overlay {
  position: absolute;
  inset: 0;
  padding: 12px 8px;
  background: #000;
}

/* The confirmation closes when this animation ends. */
.watch-confirmation {
  animation: watch-confirmation 1.2s forwards;
}

@keyframes watch-confirmation {
  0%,
  100% {
    opacity: 0;
  }
  15%,
  85% {
    opacity: 1;
  }
}

.watch-dots {
  display: flex;
  justify-content: center;
}

.watch .watch-dots button {
  min-height: 22px;
  padding: 0 10px;
  background: radial-gradient(circle, currentcolor 3px, transparent 3.5px);
  color: #5a5a5e;
}

.watch .watch-dots [aria-pressed='true'] {
  color: #fff;
}

.watch-notice {
  display: grid;
  justify-items: center;
  gap: 6px;
  margin: auto 10px;
  text-wrap: balance;
}

.watch-badge {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
}

.watch-rings {
  display: grid;
  flex: 1;
  grid: repeat(2, minmax(0, 1fr)) / 1fr 1fr;
  gap: 4px;
  min-height: 0;
  padding: 0 8px;
}

.watch-ring {
  display: grid;
  grid-template-rows: minmax(0, 1fr) auto;
  place-items: center;
  gap: 2px;
  font-size: 14px;
}

.watch-ring > :not(span) {
  grid-area: 1 / 1;
}

.watch-ring svg {
  height: 100%;
  overflow: visible;
  rotate: -90deg;
}

.watch-figure {
  padding: 6px 0;
  font-size: 22px;
}

.watch .watch-water {
  min-height: 52px;
  background: #4dabf740;
}

.watch .watch-food {
  flex-direction: column;
  align-items: start;
  background: #66bb6a40;
  text-align: left;
}

.watch .watch-amount {
  min-height: 60px;
  padding: 0;
  background: none;
  font-size: 32px;
  overflow-wrap: anywhere;
}

.watch .watch-primary {
  background: #6fcf74;
  color: #0e2410;
}

.watch .watch-done {
  align-self: end;
  min-height: 30px;
  margin-right: 8px;
  padding: 0 12px;
  font-size: 13px;
}

.watch-list button {
  justify-content: start;
  text-align: left;
}

.watch-keys {
  display: grid;
  flex: 1;
  grid: repeat(4, 1fr) / repeat(3, 1fr);
  gap: 2px;
  padding: 0 4px;
}

.watch-keys button {
  min-height: 0;
  padding: 0;
  border-radius: 8px;
}
