.dev-shell {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  background: #20261f;
}
.dev-phone {
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: hidden;
  background: #f8fbf8;
}
.dev-panel {
  padding: 4px 12px;
  color: #e6ece4;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
.dev-panel summary,
.dev-panel button {
  cursor: pointer;
}
.dev-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 10px 0;
  padding: 0;
  border: 0;
}
.dev-panel legend {
  padding: 0 0 4px;
  font-weight: 600;
}
.dev-panel button {
  padding: 6px 10px;
  border: 0;
  border-radius: 6px;
  background: #3d483b;
  color: inherit;
  font: inherit;
  text-align: left;
}
.dev-panel button:disabled {
  opacity: 0.5;
}

@media (min-width: 760px) {
  .dev-shell {
    flex-direction: row-reverse;
    align-items: center;
    justify-content: center;
    gap: 24px;
  }
  .dev-phone {
    flex: 0 0 390px;
    height: min(844px, 96vh);
    border-radius: 20px;
  }
  .dev-panel {
    width: 290px;
  }
  /* react-native-web renders modals beside the root, so they need the phone's frame too. */
  body > div:not(#root):not(:empty) {
    position: fixed;
    top: 50%;
    left: calc(50% - 364px);
    width: 390px;
    height: min(844px, 96vh);
    overflow: hidden;
    border-radius: 20px;
    transform: translateY(-50%);
    pointer-events: none;
  }
  [aria-modal='true'] {
    pointer-events: auto;
  }
}

/* react-native-web ignores thumbColor while a switch is on. */
.dev-phone div:has(+ input[role='switch']) {
  background: #fff !important;
}
