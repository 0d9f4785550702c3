.preview {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
  background: #26251f;
}
.preview-phone {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: hidden;
}

.preview-panel {
  display: none;
  position: fixed;
  inset: 0;
  padding: 20px;
  overflow-y: auto;
  overflow-wrap: anywhere;
  background: #26251f;
  color: #f2f0ea;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.preview-panel[data-open="true"] {
  display: block;
}
.preview-panel h1 {
  font-size: 18px;
  font-weight: 700;
}
.preview-panel h2 {
  color: #bdbab1;
  font-size: 12px;
  font-weight: 700;
  text-transform: uppercase;
}
.preview-panel section {
  display: grid;
  gap: 8px;
  margin-top: 20px;
}
.preview-panel label {
  display: grid;
  grid-template-columns: 110px minmax(0, 1fr);
  align-items: center;
}
.preview-panel pre {
  font: inherit;
  white-space: pre-wrap;
}
.preview-panel :is(button, input, select) {
  padding: 8px 10px;
  border: 1px solid #8a887f;
  border-radius: 8px;
  background: #3a3833;
  color: inherit;
}
.preview-close {
  margin-bottom: 16px;
}

/* react-native-web ignores `thumbColor` while a switch is on; phones do not. */
div:has(> input[role="switch"]) > div:nth-child(2) {
  background: white !important;
}

@media (min-width: 760px) and (min-height: 520px) {
  .preview {
    align-items: center;
    justify-content: center;
    gap: 24px;
  }
  .preview-phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 24px;
  }
  .preview-panel {
    display: block;
    position: static;
    width: 330px;
    max-height: 100vh;
  }
  .preview-close {
    display: none;
  }
}
