body {
  background: #cbd5e1;
  color: #0f172a;
  font: 14px/1.5 system-ui, sans-serif;
  margin: 0;
}
main {
  align-items: flex-start;
  display: flex;
  gap: 32px;
  justify-content: center;
  padding: 24px;
}
iframe {
  background: #fff;
  border: 0;
  border-radius: 28px;
  box-shadow: 0 0 0 8px #0f172a;
  flex: none;
  height: 844px;
  width: 390px;
}
aside {
  display: grid;
  gap: 12px;
  width: 400px;
}
section {
  background: #fff;
  border-radius: 12px;
  padding: 12px 16px;
}
h2 {
  font-size: 14px;
  margin: 0 0 4px;
}
.row {
  align-items: center;
  display: flex;
  gap: 12px;
  justify-content: space-between;
  min-height: 28px;
}
code {
  user-select: all;
}
