.preview {
  display: flex;
  flex: 1;
  min-width: 0;
}

.phone {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
}

/* A browser scrolls clipped views to reveal a focused field; a phone does not. */
.phone div:has([role='dialog']) {
  overflow: clip !important;
}

.panel {
  display: none;
}

@media (min-width: 800px) {
  /* Gives the probe of react-native-safe-area-context the insets of a phone. */
  body > div[style*='safe-area-inset'] {
    padding: 47px 0 34px !important;
  }

  .preview {
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #8b9099;
  }

  .phone,
  .panel {
    flex: none;
    box-sizing: border-box;
    height: min(844px, 100vh - 24px);
  }

  .phone {
    width: 390px;
    border-radius: 44px;
    box-shadow: 0 12px 40px rgb(0 0 0 / 30%);
  }

  .panel {
    display: block;
    width: 340px;
    padding: 4px 20px 20px;
    overflow-y: auto;
    border-radius: 20px;
    background: #fff;
    color: #1a1a2e;
    font:
      13px/1.4 Inter_400Regular,
      system-ui,
      sans-serif;
  }

  .panel section {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  .panel h2 {
    width: 100%;
    margin: 20px 0 2px;
    color: #5f6673;
    font:
      12px Inter_600SemiBold,
      system-ui,
      sans-serif;
    letter-spacing: 0.6px;
    text-transform: uppercase;
  }

  .panel label,
  .panel p {
    display: flex;
    align-items: center;
    justify-content: space-between;
    width: 100%;
    margin: 0;
  }

  .panel :where(button, select, input) {
    padding: 6px 10px;
    border: 1px solid #e5e7eb;
    border-radius: 8px;
    background: #eff1f4;
    color: inherit;
    font: inherit;
  }
}
