/* Deliberately unlike the app: the real page belongs to another company. */
:root {
  color-scheme: light dark;
  --brand: light-dark(#1746c4, #a9c1ff);
  --ground: light-dark(#ffffff, #10141f);
  --tint: light-dark(#edf2ff, #1c2540);
  background: var(--ground);
  color: light-dark(#151a28, #f1f4fc);
  font:
    17px/1.5 system-ui,
    sans-serif;
  word-break: keep-all;
}
* {
  box-sizing: border-box;
  margin: 0;
}
main {
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-width: 440px;
  min-height: 100dvh;
  margin: auto;
  padding: 24px 20px 12px;
}
h1 {
  color: var(--brand);
  font-size: 1.2rem;
}
section {
  flex: 1;
  padding-top: 24px;
}
dl {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  margin-top: 20px;
  padding: 16px 0;
  border-block: 2px solid var(--tint);
}
dd {
  font-weight: 700;
}
form {
  display: grid;
  gap: 8px;
}
label {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
}
input {
  width: 24px;
  height: 24px;
  accent-color: var(--brand);
}
button {
  min-height: 56px;
  border: 0;
  border-radius: 16px;
  background: var(--tint);
  color: var(--brand);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
button[value='approve'] {
  background: var(--brand);
  color: var(--ground);
}
button:active {
  opacity: 0.7;
}
a {
  padding: 12px;
  color: inherit;
  text-align: center;
}
.warning {
  padding: 12px 16px;
  border: 2px dashed var(--brand);
  border-radius: 16px;
  background: var(--tint);
}
.amount {
  font-size: 2.2rem;
  font-weight: 700;
}
