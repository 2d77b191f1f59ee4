.preview {
  display: flex;
  flex: 1;
  min-width: 0;
}

.phone {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
  user-select: none;
}

/* A browser scrolls clipped views to reveal a focused field; a phone does not. */
.phone div:has([role='dialog']) {
  overflow: clip !important;
}

/* Gives react-native-web's switch (track, thumb, input) the shape of a phone's. */
.phone div:has(> [role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

.phone div:has(> [role='switch']) > :first-child {
  height: 100%;
  border-radius: 16px !important;
}

.phone div:has(> [role='switch']:not(:checked)) > :first-child {
  opacity: 0.35;
}

.phone div:has(+ [role='switch']) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background: #fff !important;
  box-shadow: 0 1px 3px rgb(0 0 0 / 25%) !important;
}

.phone div:has(+ [role='switch']:checked) {
  margin-left: -29px !important;
}

@media (min-width: 800px) {
  /* Gives the probe of react-native-safe-area-context the insets of a phone. */
  body > div[style*='safe-area-inset'] {
    padding: 47px 0 34px !important;
  }

  .preview {
    --preview-height: min(844px, 100vh - 40px);
    align-items: center;
    justify-content: center;
    gap: clamp(24px, 4vw, 56px);
    background: #e6e9ee;
  }

  .phone {
    flex: none;
    width: 390px;
    height: var(--preview-height);
    border-radius: 46px;
    box-shadow:
      0 0 0 8px #111113,
      0 0 0 10px #55565c,
      0 16px 48px rgb(0 0 0 / 30%);
  }

  /* The camera cutout and the home indicator. */
  .phone::before,
  .phone::after {
    content: '';
    position: absolute;
    left: 50%;
    z-index: 1;
    border-radius: 16px;
    translate: -50%;
    pointer-events: none;
  }

  .phone::before {
    top: 10px;
    width: 104px;
    height: 28px;
    background: #000;
  }

  .phone::after {
    bottom: 8px;
    width: 134px;
    height: 5px;
    background: #8e8e93;
  }
}

@media (min-width: 800px) and (prefers-color-scheme: dark) {
  .preview {
    background: #121214;
  }
}
