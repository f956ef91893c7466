body {
  display: flex;
  justify-content: center;
  gap: 32px;
  margin: 16px;
  background: #d9d5e0;
  color: #1c1b2e;
  font:
    14px system-ui,
    sans-serif;
}
iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 32px;
}
aside {
  width: 300px;
}
h1 {
  font-size: 20px;
}
#status {
  min-height: 3lh;
  white-space: pre-line;
}
fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 0 0 16px;
  padding: 8px 0 0;
  border: 0;
}
legend {
  padding: 0;
  font-weight: 600;
}
button {
  padding: 8px 12px;
  border: 0;
  border-radius: 999px;
  background: #fff;
  font: inherit;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
