.preview {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: center;
  justify-content: center;
  padding: 0 16px;
  background: #d9dbe3;
  color: #1a1a1a;
  font:
    13px/1.4 Inter-Regular,
    sans-serif;

  h1,
  h2,
  p {
    margin: 0;
  }

  h1 {
    display: flex;
    gap: 10px;
    align-items: center;
    font: 22px Inter-ExtraBold;
    letter-spacing: -0.4px;
  }

  h2 {
    color: #55555f;
    font: 12px Inter-Bold;
    letter-spacing: 0.6px;
    text-transform: uppercase;
  }

  strong {
    font-family: Inter-Bold;
  }

  code {
    font-family: Inter-SemiBold;
    user-select: all;
  }

  button,
  select,
  input[type='url'],
  ::file-selector-button {
    padding: 6px 12px;
    border: 0;
    border-radius: 16px;
    background: #f1f0f0;
    color: inherit;
    font: 13px Inter-SemiBold;
  }

  button,
  select,
  ::file-selector-button {
    cursor: pointer;
  }

  button:hover {
    background: #e4e6f2;
  }

  select,
  input {
    max-width: 190px;
    box-sizing: border-box;
    accent-color: #274dd3;
  }

  input[type='file'] {
    font: 12px Inter-Regular;
  }

  a {
    color: #274dd3;
  }

  :focus-visible {
    outline: 2px solid #274dd3;
  }
}

.preview-column {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 12px;
  box-sizing: border-box;
  width: 320px;
  height: min(100%, 900px);
  padding: 16px 0;
  overflow-y: auto;
}

.preview-columns {
  display: contents;
}

.preview-column:first-child {
  order: -1;
}

@media (max-width: 1159px) {
  .preview-columns {
    display: block;
    height: 100%;
    overflow-y: auto;
  }

  .preview-column {
    height: auto;
  }
}

.preview-phone {
  flex: none;
  overflow: hidden;
  border: 10px solid #050506;
  border-radius: 54px;
  background: #111216;
  box-shadow: 0 24px 60px #1a203055;

  &.has-square-screen {
    border-radius: 18px;
  }

  iframe {
    display: block;
    border: 0;
    transform-origin: 0 0;
  }
}

.preview .preview-card {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 20px;
  background: #fff;
  font: inherit;
  text-align: left;
  overflow-wrap: anywhere;

  img {
    max-width: 100%;
    max-height: 320px;
    border-radius: 12px;
  }
}

.preview-row {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  white-space: nowrap;
}

.preview-hint {
  color: #55555f;
}

.preview-live-activity {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: 24px;
  background: #111216;
  color: #fff;

  header {
    display: flex;
    gap: 8px;
    align-items: center;
  }

  dl {
    display: flex;
    justify-content: space-between;
    margin: 0;
  }

  dt {
    color: #9a9ba3;
    font-size: 12px;
  }

  dd {
    margin: 0;
    font: 26px Inter-ExtraBold;
    font-variant-numeric: tabular-nums;
    letter-spacing: -0.8px;
  }
}
