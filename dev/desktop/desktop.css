.desktop {
  display: flex;
  flex: 1;
  background: radial-gradient(circle at 40% 40%, #24272e, #121317 75%);
  color: #f4f5f7;
  font: 13px/18px Inter-Regular;
}
.stage {
  position: relative;
  flex: 1;
}
.stage iframe {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  border: 12px solid #000;
  border-radius: 36px;
  background: #0b0c0e;
  box-shadow: 0 0 0 2px #353941, 0 24px 80px rgba(0, 0, 0, 0.6);
}

.panel {
  box-sizing: border-box;
  width: 352px;
  padding: 16px;
  overflow-y: auto;
  border-left: 1px solid #24272e;
  background: #0b0c0e;
  scrollbar-width: thin;
}
.panel header {
  display: grid;
  grid-template-columns: 36px 1fr auto;
  align-items: center;
  gap: 12px;
}
.panel img {
  width: 100%;
  border-radius: 9px;
}
.panel h1 {
  margin: 0;
  font: 15px/20px Inter-SemiBold;
}
.panel p {
  margin: 0;
  color: #9ba1ac;
}
.panel button {
  padding: 7px 10px;
  border: 0;
  border-radius: 8px;
  background: #24272e;
  color: inherit;
  font: 12px/18px Inter-Medium;
  cursor: pointer;
}
.panel button:hover {
  background: #353941;
}
.panel button:active,
.panel button:disabled {
  opacity: 0.5;
}

.models {
  display: flex;
  margin: 16px 0 12px;
  padding: 3px;
  border-radius: 11px;
  background: #24272e;
}
.models button {
  flex: auto;
}
.models button[aria-pressed='true'] {
  background: #ffb224;
  color: #16110a;
}

.panel details {
  margin-top: 8px;
  padding: 0 12px;
  border-radius: 12px;
  background: #16181c;
}
.panel details[open] {
  padding-bottom: 12px;
}
.panel details button {
  margin: 6px 6px 0 0;
}
.panel summary {
  padding: 11px 0;
  color: #9ba1ac;
  font: 12px/16px Inter-SemiBold;
  letter-spacing: 0.9px;
  text-transform: uppercase;
  cursor: pointer;
}
.panel details:has(:checked) summary {
  color: #ffb224;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 30px;
  cursor: pointer;
}
.panel input {
  width: 34px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  background: radial-gradient(circle, #f4f5f7 7.5px, transparent 8.5px) left /
    20px no-repeat #353941;
  appearance: none;
  cursor: pointer;
  transition: background 150ms;
}
.panel input:checked {
  background-color: #ffb224;
  background-position: right;
}
